import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { logged } from "@/core/error-log";

/** A device with no motor is no reason for a press to fail. */
export const tick = () => void impactAsync(ImpactFeedbackStyle.Light).catch(logged("haptics"));
