import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { runErrand } from "./errand";

export const hasBiometrics = async () => (await getEnrolledLevelAsync()) >= SecurityLevel.BIOMETRIC_WEAK;

/** Face or fingerprint alone: whoever knows the phone's passcode need not be someone who may see the keys. */
export async function askBiometrics(): Promise<boolean> {
	const options = { promptMessage: "Unlock Key Library", disableDeviceFallback: true, fallbackLabel: "" };
	return (await runErrand(() => authenticateAsync(options))).success;
}

/** Whatever unlocks the phone itself, its passcode included. */
export async function askScreenLock(): Promise<boolean> {
	return (await runErrand(() => authenticateAsync({ promptMessage: "Turn off the app lock" }))).success;
}
