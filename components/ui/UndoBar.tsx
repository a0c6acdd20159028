import { NavigationContext } from "expo-router/react-navigation";
import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useUndo } from "@/stores/undo";
import { TextAction } from "./TextAction";
import { SPACE, useColors } from "./theme";
import { Words } from "./Words";

export function UndoBar() {
	const { ink } = useColors();
	const offer = useUndo((state) => state.offers.at(-1));
	// The lock screen is outside navigation, and must not name a key.
	const inApp = useContext(NavigationContext)?.getState()?.routeNames.includes("index");
	if (!offer || !inApp) return null;
	return (
		<View role="status" aria-live="polite" style={[styles.bar, { borderColor: ink }]}>
			<Words numberOfLines={2} style={styles.message}>
				{offer.message}
			</Words>
			<TextAction size="title" onPress={offer.undo}>
				Undo
			</TextAction>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.item,
		paddingHorizontal: SPACE.margin,
		paddingVertical: SPACE.tight,
		borderTopWidth: 1,
	},
	message: { flex: 1 },
});
