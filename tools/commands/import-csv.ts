import { basename } from "node:path";
import { type Command, InvalidArgumentError, Option } from "commander";
import { type Change, printable } from "@/core/changes";
import { type ColumnUse, withUse } from "@/core/csv/columns";
import { ENCODINGS } from "@/core/csv/decode";
import { importKeyList } from "@/core/csv/import";
import { readListedKeys } from "@/core/csv/listed-keys";
import { type CsvPlan, linesOf, matchRows, planCsvImport } from "@/core/csv/plan";
import { type KeyList, readCsvBytes, readKeyList, readSheet } from "@/core/csv/read";
import { recallLayout, rememberLayout } from "@/core/csv/remembered";
import { describeOutcome, describePlan, letterOf, remarksOn, skippedCountOf, USE_NAMES } from "@/core/csv/wording";
import { Failure } from "@/core/failure";
import type { Library } from "@/core/library/library";
import { fold } from "@/core/text";
import { openNamedFile } from "@/tools/node/files";
import { withLibrary } from "./with-library";

interface Options {
	column?: { name: string; use: ColumnUse }[];
	headingRow?: number;
	encoding?: string;
	choose?: string[];
	dryRun?: boolean;
}

const USES = Object.keys(USE_NAMES);

function parseColumn(text: string, earlier: Options["column"] = []) {
	const [, name, use] = /^(.+)=(\w+)$/.exec(text) ?? [];
	if (!USES.includes(use)) throw new InvalidArgumentError(`Write HEADING=FIELD, with one of: ${USES.join(", ")}.`);
	return [...earlier, { name, use: use as ColumnUse }];
}

function parseRow(text: string) {
	if (!/^\d+$/.test(text)) throw new InvalidArgumentError("Give a row's number, or 0 for none.");
	return Number(text);
}

function placeOf(name: string, { columns }: KeyList): number {
	const byHeading = columns.findIndex(({ heading }) => fold(heading) === fold(name.trim()));
	const place = byHeading >= 0 ? byHeading : columns.findIndex((_, at) => letterOf(at) === name.toUpperCase());
	if (place >= 0) return place;
	const known = columns.map(({ heading }, at) => `${letterOf(at)} ${heading}`.trim()).join(", ");
	throw new Failure("usage", `There is no column "${name}". The file has: ${known}.`);
}

async function readList(library: Library, file: string, { column = [], headingRow, encoding }: Options) {
	const source = await openNamedFile(file);
	const sheet = readSheet(await readCsvBytes(source).finally(source.close), encoding);
	const recalled = await recallLayout(library.storage, sheet, { keepEncoding: encoding !== undefined });
	const last = headingRow === undefined || headingRow === recalled?.layout.headingRow ? recalled : undefined;
	const first = readKeyList(last?.sheet ?? sheet, last?.layout ?? { headingRow });
	if (column.length === 0) return { list: first, isRecalled: Boolean(last) };

	// Naming the label's columns replaces the guess, instead of joining it.
	const namesLabel = column.some(({ use }) => use === "label");
	const uses = column.reduce(
		(all, { name, use }) => withUse(all, placeOf(name, first), use),
		first.columns.map(({ use }) => (namesLabel && use === "label" ? "notes" : use)),
	);
	return { list: readKeyList(first.sheet, { headingRow: first.headingRow, uses }), isRecalled: Boolean(last) };
}

function linesToPrint(changes: Change[], chosen: Set<string>, offerChoices: boolean): string[] {
	return changes.flatMap((change) => {
		const made = change.choices.find(({ id }) => chosen.has(id));
		if (made) return `${change.text} (${made.outcome})`;
		const offers = offerChoices ? change.choices.map(({ id, action }) => `    ${action}: --choose ${id}`) : [];
		return [printable(change), ...offers];
	});
}

function checkChoices(plan: CsvPlan, chosen: Set<string>) {
	const offered = new Set(linesOf(plan).flatMap(({ choices }) => choices.map(({ id }) => id)));
	const unknown = [...chosen].find((id) => !offered.has(id));
	if (unknown) throw new Failure("usage", `There is no choice "${unknown}". --dry-run lists them.`);
}

async function importCsv(library: Library, file: string, options: Options) {
	const { list, isRecalled } = await readList(library, file, options);
	const chosen = new Set(options.choose);
	const preview = async () => planCsvImport(matchRows(list, await library.read(readListedKeys)), chosen);
	const remarks = [...(isRecalled ? ["Read as you chose last time."] : []), ...remarksOn(list)];
	if (chosen.size > 0) checkChoices(await preview(), chosen);
	if (options.dryRun) {
		const plan = await preview();
		return console.log([...remarks, ...linesToPrint(linesOf(plan), chosen, true), describePlan(plan)].join("\n"));
	}

	const plan = await importKeyList(library, list, { fileName: basename(file), chosen });
	const { column, headingRow, encoding } = options;
	if (isRecalled || (column ?? headingRow ?? encoding) !== undefined) await rememberLayout(library.storage, list);
	const { flagged, edits, skipped } = plan.lines;
	const report = [
		...remarks,
		...linesToPrint([...flagged, ...edits], chosen, false),
		describeOutcome(plan),
		...(plan.skipped.length > 0 ? [skippedCountOf(plan.skipped)] : []),
		...linesToPrint(skipped, chosen, false),
	];
	console.log(report.join("\n"));
}

export function addImportCsvCommand(program: Command): void {
	program
		.command("import-csv")
		.description("add and update keys from a CSV file, and list what changed and what was skipped")
		.argument("<file>", "the key list")
		.option("--column <HEADING=FIELD>", `a column, by heading or letter, feeds one of: ${USES.join(", ")}`, parseColumn)
		.option("--heading-row <N>", "the row that holds the headings, or 0 for none", parseRow)
		.addOption(new Option("--encoding <NAME>", "the text's encoding").choices(Object.keys(ENCODINGS)))
		.option("--dry-run", "list every change and its choices, and import nothing")
		.option("--choose <ID>", "overrule a change, as --dry-run offers", (id, ids: string[] = []) => [...ids, id])
		.action((file: string, options: Options) =>
			withLibrary(program, (library) => importCsv(library, file, options), { create: true }),
		);
}
