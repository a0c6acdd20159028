import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

/** A device with no motor is no reason for a press to fail. */
export const tick = () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
