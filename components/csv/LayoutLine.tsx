import { StyleSheet, View } from "react-native";
import { Tap } from "@/components/ui/Tap";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

interface Props {
	name: string;
	/** A small line under the name. */
	sample?: string;
	value: string;
	onPress(): void;
}

/** One thing about how a file is read, which a tap changes. */
export function LayoutLine({ name, sample, value, onPress }: Props) {
	return (
		<Tap label={`${name}${sample ? `, such as ${sample}` : ""}: ${value}`} onPress={onPress} style={styles.line}>
			<View style={styles.name}>
				<Words>{name}</Words>
				{sample ? (
					<Words size="small" muted numberOfLines={1}>
						{sample}
					</Words>
				) : null}
			</View>
			<Words style={styles.value}>{value}</Words>
		</Tap>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center", gap: SPACE.item, paddingVertical: SPACE.tight },
	name: { flex: 1 },
	value: { maxWidth: "55%", textAlign: "right", textDecorationLine: "underline" },
});
