import { StyleSheet, View } from "react-native";
import { summariseKey } from "@/core/csv/wording";
import type { KeyFields } from "@/core/library/fields";
import { counted } from "@/core/text";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

const SHOWN = 5;

/** A count, with the first few keys as they were read, so that a misread file is seen before it is imported. */
export function CsvChanges({ keys, verb }: { keys: KeyFields[]; verb: "add" | "update" }) {
	if (keys.length === 0) return null;
	const lines = keys.slice(0, SHOWN).map(summariseKey);
	if (keys.length > SHOWN) lines.push(`and ${keys.length - SHOWN} more`);
	return (
		<View style={styles.list}>
			<Words size="title" role="heading">{`${counted(keys.length, "key")} to ${verb}`}</Words>
			{lines.map((line, place) => (
				<Words key={place} size="small" muted>
					{line}
				</Words>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	list: { gap: SPACE.tight },
});
