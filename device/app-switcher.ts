import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

const STRONGEST_BLUR = 1;

/** iOS blurs the preview. Android can only blank it, which stops screenshots too. */
export function hidePreview(hidden: boolean): Promise<void> {
	if (Platform.OS === "ios") {
		return hidden
			? ScreenCapture.enableAppSwitcherProtectionAsync(STRONGEST_BLUR)
			: ScreenCapture.disableAppSwitcherProtectionAsync();
	}
	return hidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
}
