import { useState } from "react";
import { View } from "react-native";
import { onOneLine } from "@/core/changes";
import type { ColumnUse } from "@/core/csv/columns";
import { ENCODINGS, sampleIn } from "@/core/csv/decode";
import { type KeyList, topRowsOf } from "@/core/csv/read";
import { columnNameOf, USE_NAMES } from "@/core/csv/wording";
import { logError } from "@/core/error-log";
import { messageOf } from "@/core/failure";
import { chooseColumnUse, chooseEncoding, chooseHeadingRow } from "@/stores/csv-import";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { LayoutOption } from "./LayoutOption";

/** A column's place, or another thing to choose. */
export type LayoutPart = number | "headings" | "encoding";

interface Option {
	name: string;
	note?: string;
	on: boolean;
	choose(): void;
}

const USE_NOTES: Partial<Record<ColumnUse, string>> = {
	label: "Several columns are joined by a space.",
	notes: "Several columns each get a line.",
};

function optionsFor(part: LayoutPart, { columns, headingRow, sheet }: KeyList): { title: string; options: Option[] } {
	if (part === "encoding") {
		const options = Object.entries(ENCODINGS).map(([encoding, name]) => ({
			name,
			note: sampleIn(sheet.bytes, encoding),
			on: encoding === sheet.encoding,
			choose: () => chooseEncoding(encoding),
		}));
		return { title: "Which reads right?", options };
	}
	if (part === "headings") {
		const options = [{ number: 0, cells: [] }, ...topRowsOf(sheet)].map(({ number, cells }) => ({
			name: number ? `Row ${number}` : "No headings",
			note: cells.filter(Boolean).slice(0, 10).join(" · "),
			on: number === headingRow,
			choose: () => chooseHeadingRow(number),
		}));
		return { title: "Where are the headings?", options };
	}
	const options = (Object.keys(USE_NAMES) as ColumnUse[]).map((use) => ({
		name: USE_NAMES[use],
		note: USE_NOTES[use],
		on: use === columns[part].use,
		choose: () => chooseColumnUse(part, use),
	}));
	return { title: columnNameOf(columns[part], part), options };
}

export function LayoutSheet({ list, part, onClose }: { list: KeyList; part: LayoutPart; onClose(): void }) {
	const [error, setError] = useState<string>();
	const { title, options } = optionsFor(part, list);

	function pick({ on, choose }: Option) {
		try {
			if (!on) choose();
			onClose();
		} catch (thrown) {
			logError("read a CSV file again", thrown);
			setError(messageOf(thrown));
		}
	}

	return (
		<Sheet title={title} onClose={onClose}>
			<Notice message={error} />
			<View role="radiogroup" aria-label={title}>
				{options.map((option) => (
					<LayoutOption
						key={option.name}
						name={option.name}
						note={onOneLine(option.note?.slice(0, 200) ?? "")}
						on={option.on}
						onPress={() => pick(option)}
					/>
				))}
			</View>
		</Sheet>
	);
}
