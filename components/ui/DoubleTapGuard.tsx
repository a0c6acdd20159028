import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";
import { TOUCH_TARGET } from "./theme";

const DOUBLE_TAP_MS = 400;
const REACH = TOUCH_TARGET / 2;

/** A point on the screen. */
export interface Spot {
	x: number;
	y: number;
}

// In a browser, the second click would still select the page's text and take the focus from a field.
const IGNORE_CLICK = { onMouseDown: (click: { preventDefault(): void }) => click.preventDefault() };

const useGuarded = create<{ spot: Spot | null }>(() => ({ spot: null }));

export const guardSpot = (spot: Spot) => useGuarded.setState({ spot });

/** For a tap that a busy phone had already aimed before the guard was drawn. */
export function isGuarded({ x, y }: Spot): boolean {
	const { spot } = useGuarded.getState();
	return spot !== null && Math.abs(x - spot.x) <= REACH && Math.abs(y - spot.y) <= REACH;
}

/**
 * Covers the spot of the last tap for a moment, so that the second half of a double tap reaches nothing, whatever has
 * arrived under the finger. The rest of the screen answers at once. It goes last in the root view.
 */
export function DoubleTapGuard() {
	const spot = useGuarded((state) => state.spot);

	// Counted from when it is drawn, since the screen that comes with it may take a while.
	useEffect(() => {
		if (!spot) return;
		const timer = setTimeout(() => useGuarded.setState({ spot: null }), DOUBLE_TAP_MS);
		return () => clearTimeout(timer);
	}, [spot]);

	if (!spot) return null;
	return (
		<View aria-hidden style={styles.layer}>
			<View
				collapsable={false}
				{...IGNORE_CLICK}
				style={[styles.cover, { left: spot.x - REACH, top: spot.y - REACH }]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	layer: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "box-none" },
	cover: { position: "absolute", width: 2 * REACH, height: 2 * REACH },
});
