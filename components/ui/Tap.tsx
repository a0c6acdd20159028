import { NavigationContext } from "expo-router/react-navigation";
import { useContext } from "react";
import {
	type GestureResponderEvent,
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";
import { tick } from "@/device/haptics";
import { guardSpot, isGuarded, type Spot } from "./DoubleTapGuard";
import { TOUCH_TARGET } from "./theme";

export interface TapProps extends Omit<PressableProps, "style" | "onPress"> {
	onPress(): void;
	/** For a control that people press in runs, such as − and +: a second tap on it is meant. */
	repeats?: boolean;
	/** The accessible name, where the text inside does not give it. */
	label?: string;
	style?: StyleProp<ViewStyle>;
}

/** Where a control was pressed, as shares of its width and height from the top left. */
export interface PressPlace {
	x: number;
	y: number;
}

type Props = Omit<TapProps, "onPress"> & (Pick<TapProps, "onPress"> | { onPressAt(place: PressPlace): void });

/** A keyboard or a screen reader presses with no finger, and so at no spot. */
function spotOf(event?: GestureResponderEvent): Spot | null {
	const { pageX, pageY } = event?.nativeEvent ?? {};
	return pageX && pageY ? { x: pageX, y: pageY } : null;
}

function placeOf(event: GestureResponderEvent): PressPlace {
	const spot = spotOf(event);
	if (!spot) return { x: 0.5, y: 0.5 };
	const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
	return { x: (spot.x - left) / width, y: (spot.y - top) / height };
}

export function Tap({ label, role = "button", repeats, style, ...props }: Props) {
	const screen = useContext(NavigationContext);

	function press(event: GestureResponderEvent) {
		const spot = spotOf(event);
		// A press can also reach a screen that the one before it has left.
		if ((spot && isGuarded(spot)) || (screen && !screen.isFocused())) return;
		if (spot && !repeats) guardSpot(spot);
		tick();
		if ("onPressAt" in props) props.onPressAt(placeOf(event));
		else props.onPress();
	}

	return (
		<Pressable
			role={role}
			aria-label={label}
			android_disableSound
			style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
			{...props}
			onPress={press}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center", userSelect: "none" },
	pressed: { opacity: 0.5 },
});
