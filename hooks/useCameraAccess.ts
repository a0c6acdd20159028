import { Camera } from "expo-camera";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { logged } from "@/core/error-log";
import { askForCamera } from "@/device/camera-permission";

/** Asks for the camera on arrival, and looks again on return from the system's settings. */
export function useCameraAccess() {
	const [access, setAccess] = useState<"asking" | "granted" | "denied">("asking");
	useEffect(() => {
		void askForCamera()
			.catch(logged("ask for the camera"))
			.then((answer) => setAccess(answer?.granted ? "granted" : "denied"));
		const subscription = AppState.addEventListener("change", async (state) => {
			if (state === "active" && (await Camera.getCameraPermissionsAsync()).granted) setAccess("granted");
		});
		return () => subscription.remove();
	}, []);
	return access;
}
