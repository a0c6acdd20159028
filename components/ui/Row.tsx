import { StyleSheet, View, type ViewProps } from "react-native";

/** Chips or small actions side by side, wrapping when the line is full. */
export function Row({ style, ...props }: ViewProps) {
	return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 20 },
});
