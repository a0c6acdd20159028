import { StyleSheet, View } from "react-native";
import { TagDot } from "./TagDot";
import { Tap, type TapProps } from "./Tap";
import { useColors } from "./theme";
import { Words } from "./Words";

interface Props extends Omit<TapProps, "children" | "role"> {
	children: string;
	on: boolean;
	/** A tag's colour. */
	color?: string;
	role?: "checkbox" | "radio";
}

export function Chip({ children, on, color, role = "checkbox", ...props }: Props) {
	const { ink } = useColors();
	return (
		<Tap role={role} aria-checked={on} style={styles.chip} {...props}>
			<View style={[styles.word, on && { borderColor: ink }]}>
				{color ? <TagDot color={color} /> : null}
				<Words muted={!on} style={styles.name}>
					{children}
				</Words>
			</View>
		</Tap>
	);
}

const styles = StyleSheet.create({
	chip: { alignItems: "flex-start", maxWidth: "100%" },
	word: {
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		borderBottomWidth: 1,
		borderColor: "transparent",
		maxWidth: "100%",
	},
	name: { flexShrink: 1 },
});
