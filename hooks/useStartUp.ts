import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { logged } from "@/core/error-log";
import { hidePreview } from "@/device/app-switcher";
import { isOnErrand } from "@/device/errand";
import { lock, useLock } from "@/stores/lock";
import { plans } from "@/stores/plan";

/** Loads the lock and the plan, and tells both when the app leaves and comes back. True once they are loaded. */
export function useStartUp(): boolean {
	const [loaded, setLoaded] = useState(false);
	const lockIsOn = useLock(({ options }) => options !== null);

	useEffect(() => {
		void Promise.all([lock.load(), plans.load()]).then(() => {
			setLoaded(true);
			return plans.refresh();
		});
		// iOS also reports "inactive", for its own prompts and panels. That is not leaving.
		const subscription = AppState.addEventListener("change", (state) => {
			if (state === "background") lock.leave(isOnErrand());
			if (state !== "active") return;
			lock.comeBack();
			void plans.refresh();
		});
		return () => subscription.remove();
	}, []);

	useEffect(() => {
		if (!lockIsOn) return;
		void hidePreview(true).catch(logged("hide the preview"));
		// On Android this fails once the window has gone, and then there is nothing to undo.
		return () => void hidePreview(false).catch(logged("show the preview"));
	}, [lockIsOn]);

	return loaded;
}
