import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/** Calls `onSaved` when the editor comes back to Identify, having saved the stray as a key. */
export function useSavedStray(onSaved: (keyId: string) => void) {
	const { saved } = useLocalSearchParams<{ saved?: string }>();
	const tell = useEffectEvent(onSaved);
	useEffect(() => {
		if (!saved) return;
		tell(saved);
		router.setParams({ saved: undefined });
	}, [saved]);
}
