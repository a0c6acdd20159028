import { StyleSheet, View } from "react-native";
import { IconAction, type IconActionProps } from "./IconAction";

export function BottomBar({ actions }: { actions: IconActionProps[] }) {
	return (
		<View role="toolbar" style={styles.bar}>
			{actions.map((action) => (
				<IconAction key={action.label} size={48} {...action} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		paddingHorizontal: 30,
		paddingVertical: 10,
	},
});
