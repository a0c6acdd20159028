import { StyleSheet } from "react-native";
import { useColors } from "./theme";
import { Words } from "./Words";

export function NoneOnHand() {
	const { ink } = useColors();
	return (
		<Words size="small" style={[styles.badge, { borderColor: ink }]}>
			none on hand
		</Words>
	);
}

const styles = StyleSheet.create({
	badge: { alignSelf: "flex-start", borderWidth: 1, paddingHorizontal: 6, paddingVertical: 1 },
});
