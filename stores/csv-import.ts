import { create } from "zustand";
import type { Stage } from "@/core/backup/progress";
import { toggled } from "@/core/changes";
import { leavesOut } from "@/core/csv/choices";
import { type ColumnUse, withUse } from "@/core/csv/columns";
import { importKeyList } from "@/core/csv/import";
import type { CsvPlan } from "@/core/csv/plan";
import { type KeyList, readKeyList, readSheet } from "@/core/csv/read";
import { rememberLayout } from "@/core/csv/remembered";
import { logged } from "@/core/error-log";
import type { Library } from "@/core/library/library";
import { clearFilter } from "./filter";
import { createJob } from "./job";

export interface CsvFile {
	name: string;
	list: KeyList;
	/** Whose word its layout is. */
	laidOut: "by-guess" | "as-last-time" | "by-user";
	/** The ids of the choices that were made among its changes. */
	chosen: ReadonlySet<string>;
}

/** The file being previewed or imported. It is kept here so that the user's choices survive a lock. */
export const useCsvFile = create<{ file?: CsvFile }>(() => ({}));

export const csvJob = createJob<Stage, CsvPlan>();

export function openCsvFile(file: Omit<CsvFile, "chosen">) {
	csvJob.forgetOutcome();
	useCsvFile.setState({ file: { ...file, chosen: new Set() } });
}

export function closeCsvFile() {
	useCsvFile.setState({}, true);
	csvJob.forgetOutcome();
}

const change = (changed: (file: CsvFile) => Partial<CsvFile>) =>
	useCsvFile.setState(({ file }) => ({ file: file && { ...file, ...changed(file) } }));

/** A row read another way may mean another key. Only what was left out still holds. */
const readAgain = (read: (list: KeyList) => KeyList) =>
	change(({ list, chosen }) => ({
		list: read(list),
		laidOut: "by-user",
		chosen: new Set([...chosen].filter(leavesOut)),
	}));

const usesIn = ({ columns }: KeyList) => columns.map(({ use }) => use);

export const toggleCsvChoice = (id: string) => change(({ chosen }) => ({ chosen: toggled(chosen, id) }));

export const chooseColumnUse = (place: number, use: ColumnUse) =>
	readAgain((list) =>
		readKeyList(list.sheet, { headingRow: list.headingRow, uses: withUse(usesIn(list), place, use) }),
	);

export const chooseHeadingRow = (headingRow: number) => readAgain(({ sheet }) => readKeyList(sheet, { headingRow }));

/** Throws a Failure if the file is no table when read so. */
export const chooseEncoding = (encoding: string) =>
	readAgain((list) => {
		const sheet = readSheet(list.sheet.bytes, encoding);
		// Headings that were unreadable may be known now, but columns that the user chose stay.
		const isGuessed = String(usesIn(list)) === String(usesIn(readKeyList(list.sheet)));
		const keeps = !isGuessed || list.headingRow !== list.sheet.headingRow;
		return readKeyList(sheet, keeps ? { headingRow: list.headingRow, uses: usesIn(list) } : {});
	});

export const importCsvFile = (library: Library, { name, list, laidOut, chosen }: CsvFile, keyLimit: number) =>
	csvJob.start("saving", async ({ progress }) => {
		const plan = await importKeyList(library, list, { fileName: name, keyLimit, chosen, progress });
		if (laidOut !== "by-guess") await rememberLayout(library.storage, list).catch(logged("remember a CSV layout"));
		clearFilter();
		return plan;
	});
