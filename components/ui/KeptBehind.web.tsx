import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Freeze } from "react-freeze";

/** In a browser a screen behind another has no size. A list that measured itself then would find that every row fits. */
export function KeptBehind({ children }: { children: ReactNode }) {
	return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
