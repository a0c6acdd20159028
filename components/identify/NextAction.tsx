import { StyleSheet } from "react-native";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE, useColors } from "@/components/ui/theme";

export interface Next {
	label: string;
	onPress(): void;
}

/** For a Screen's footer: the way on, which stays under the thumb from one key to the next. */
export function NextAction({ label, onPress }: Next) {
	const { ink } = useColors();
	return (
		<TextAction onPress={onPress} style={[styles.bar, { borderColor: ink }]}>
			{label}
		</TextAction>
	);
}

const styles = StyleSheet.create({
	bar: { paddingHorizontal: SPACE.margin, paddingVertical: SPACE.item, borderTopWidth: 1 },
});
