import { StyleSheet, View, type ViewProps } from "react-native";

/** Chips or small actions side by side, wrapping when the line is full. `apart` spreads them over it. */
export function Row({ apart, style, ...props }: ViewProps & { apart?: boolean }) {
	return <View style={[styles.row, apart && styles.apart, style]} {...props} />;
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 20 },
	apart: { justifyContent: "space-between" },
});
