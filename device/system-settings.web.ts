import { Failure } from "@/core/failure";

export async function openCameraSettings(): Promise<void> {
	throw new Failure(
		"no-settings",
		"A page cannot open the browser's settings. Allow the camera from the icon beside the address.",
	);
}
