import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Words } from "./Words";

/** An error or an outcome, read aloud as it appears. Without a message it takes no room. */
export function Notice({ message }: { message?: string | null }) {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
	return message ? <Words role="alert">{message}</Words> : null;
}
