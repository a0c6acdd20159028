import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { StyleSheet } from "react-native";
import { Tap, type TapProps } from "./Tap";
import { useColors } from "./theme";

export interface IconActionProps extends Omit<TapProps, "children"> {
	icon: keyof typeof MaterialIcons.glyphMap;
	label: string;
	size?: number;
}

export function IconAction({ icon, size = 28, style, ...props }: IconActionProps) {
	const colors = useColors();
	return (
		<Tap style={[styles.centered, style]} {...props}>
			<MaterialIcons aria-hidden name={icon} size={size} color={props.disabled ? colors.muted : colors.ink} />
		</Tap>
	);
}

const styles = StyleSheet.create({
	centered: { alignItems: "center" },
});
