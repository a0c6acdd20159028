import { NavigationContext } from "expo-router/react-navigation";
import { useContext } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { tick } from "@/device/haptics";
import { TOUCH_TARGET } from "./theme";

export interface TapProps extends Omit<PressableProps, "style" | "onPress"> {
	onPress(): void;
	/** The accessible name, where the text inside does not give it. */
	label?: string;
	style?: StyleProp<ViewStyle>;
}

export function Tap({ onPress, label, role = "button", style, ...props }: TapProps) {
	const screen = useContext(NavigationContext);

	function press() {
		// The second half of a double tap can reach a screen that the first half has left.
		if (screen && !screen.isFocused()) return;
		tick();
		onPress();
	}

	return (
		<Pressable
			role={role}
			aria-label={label}
			android_disableSound
			onPress={press}
			style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
	pressed: { opacity: 0.5 },
});
