import { Camera } from "expo-camera";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { runErrand } from "@/device/errand";

/** Asks for the camera on arrival, and looks again on return from the system's settings. */
export function useCameraAccess() {
	const [access, setAccess] = useState<"asking" | "granted" | "denied">("asking");
	useEffect(() => {
		runErrand(Camera.requestCameraPermissionsAsync).then(
			({ granted }) => setAccess(granted ? "granted" : "denied"),
			() => setAccess("denied"),
		);
		const subscription = AppState.addEventListener("change", async (state) => {
			if (state === "active" && (await Camera.getCameraPermissionsAsync()).granted) setAccess("granted");
		});
		return () => subscription.remove();
	}, []);
	return access;
}
