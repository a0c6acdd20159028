import { StyleSheet, View } from "react-native";
import { onOneLine } from "@/core/changes";
import { columnNameOf, encodingNameOf, USE_NAMES } from "@/core/csv/wording";
import { shortened } from "@/core/csv/rows";
import type { CsvFile } from "@/stores/csv-import";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";
import { LayoutLine } from "./LayoutLine";
import type { LayoutPart } from "./LayoutSheet";

/** How the file is read: each column's field, the heading row and the encoding. */
export function CsvLayout({ file, onChoose }: { file: CsvFile; onChoose(part: LayoutPart): void }) {
	const { columns, headingRow, sheet } = file.list;
	return (
		<View>
			<Words size="small" muted style={styles.file}>
				{`${file.name}. ${file.laidOut === "as-last-time" ? "Read as you chose last time. " : ""}Tap a line to change it.`}
			</Words>
			{columns.map(
				(column, place) =>
					Boolean(column.heading || column.sample) && (
						<LayoutLine
							key={place}
							name={columnNameOf(column, place)}
							sample={onOneLine(shortened(column.sample))}
							value={USE_NAMES[column.use]}
							onPress={() => onChoose(place)}
						/>
					),
			)}
			<LayoutLine
				name="Headings"
				value={headingRow ? `Row ${headingRow}` : "None"}
				onPress={() => onChoose("headings")}
			/>
			<LayoutLine name="Encoding" value={encodingNameOf(sheet.encoding)} onPress={() => onChoose("encoding")} />
		</View>
	);
}

const styles = StyleSheet.create({
	file: { paddingBottom: SPACE.item },
});
