import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { Freeze } from "react-freeze";

const NO_BOX = { display: "contents" };

/** In a browser a screen behind another has no size. A list that measured itself then would find that every row fits. */
export function KeptBehind({ children }: { children: ReactNode }) {
	const focused = useIsFocused();
	const holder = useRef<HTMLDivElement>(null);

	// react-native-web reads a scroll's end 100 ms late. If the list is hidden by then, it is told that it is at the top.
	useEffect(() => {
		if (!focused) return;
		for (const part of holder.current?.querySelectorAll("*") ?? []) {
			if (part.scrollTop > 0) part.dispatchEvent(new Event("scroll"));
		}
	}, [focused]);

	return (
		<div ref={holder} style={NO_BOX}>
			<Freeze freeze={!focused}>{children}</Freeze>
		</div>
	);
}
