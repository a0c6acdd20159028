import { View } from "react-native";
import { onOneLine } from "@/core/changes";
import type { KeyList } from "@/core/csv/read";
import { summariseKey } from "@/core/csv/wording";
import { Words } from "@/components/ui/Words";

const SHOWN = 3;

/** The first keys as they are read, so that a wrong column is seen at once. */
export function FirstRows({ list }: { list: KeyList }) {
	const rows = list.keys.slice(0, 50).filter(({ doubt }) => !doubt);
	if (rows.length === 0) return null;
	return (
		<>
			<Words size="title" role="heading">
				First rows
			</Words>
			{rows.slice(0, SHOWN).map(({ row, fields }) => (
				<View key={row}>
					<Words>{onOneLine(fields.label)}</Words>
					<Words size="small" muted numberOfLines={3}>
						{summariseKey(fields)}
					</Words>
				</View>
			))}
		</>
	);
}
