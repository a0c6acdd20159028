import { StyleSheet } from "react-native";
import { Tap } from "@/components/ui/Tap";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

interface Props {
	name: string;
	note: string;
	on: boolean;
	onPress(): void;
}

export function LayoutOption({ name, note, on, onPress }: Props) {
	return (
		<Tap role="radio" aria-checked={on} onPress={onPress} style={styles.option}>
			<Words size="title" style={on && styles.on}>
				{name}
			</Words>
			{note ? (
				<Words size="small" muted numberOfLines={1}>
					{note}
				</Words>
			) : null}
		</Tap>
	);
}

const styles = StyleSheet.create({
	option: { paddingVertical: SPACE.tight * 2 },
	on: { textDecorationLine: "underline" },
});
