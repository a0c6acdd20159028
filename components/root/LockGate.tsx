import { useNavigationContainerRef } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useStartUp } from "@/hooks/useStartUp";
import { useLock } from "@/stores/lock";
import { LockScreen } from "@/components/lock/LockScreen";
import { UnreadableLock } from "@/components/lock/UnreadableLock";

/** Mounts its children only while unlocked, so that no link, history entry or screen reader can reach them. */
export function LockGate({ children }: { children: ReactNode }) {
	const loaded = useStartUp();
	const status = useLock((state) => state.status);
	const navigation = useNavigationContainerRef();

	// Unlocking opens Library. The router forgets where it was, or was sent by a link, before the routes mount again.
	useEffect(
		() =>
			useLock.subscribe((now, before) => {
				if (now.status !== "open" || before.status === "open" || before.status === "loading") return;
				const [{ key, name }] = navigation.getRootState().routes;
				navigation.resetRoot({ routes: [{ key, name }] });
			}),
		[navigation],
	);

	if (!loaded) return null;
	if (status === "open") return children;
	return status === "unreadable" ? <UnreadableLock /> : <LockScreen />;
}
