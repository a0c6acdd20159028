import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { SkippedRow } from "@/core/csv/rows";
import { describeSkipped, skippedCountOf } from "@/core/csv/wording";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

const FIRST = 5;
const STEP = 100;

export function SkippedRows({ rows }: { rows: SkippedRow[] }) {
	const [shown, setShown] = useState(FIRST);
	if (rows.length === 0) return null;
	return (
		<View style={styles.list}>
			<Words size="title" role="heading">
				{skippedCountOf(rows)}
			</Words>
			{rows.slice(0, shown).map((row) => (
				<Words key={row.line} size="small">
					{describeSkipped(row)}
				</Words>
			))}
			{shown < rows.length && (
				<TextAction size="title" onPress={() => setShown(shown + STEP)}>
					Show more
				</TextAction>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	list: { gap: SPACE.item },
});
