import { readFileSync } from "node:fs";
import { join } from "node:path";
import { importKeyList } from "@/core/csv/import";
import { readListedKeys } from "@/core/csv/listed-keys";
import { matchRows, planCsvImport } from "@/core/csv/plan";
import { readKeyList, readSheet } from "@/core/csv/read";

const samplePath = (name) => join(__dirname, "..", "fixtures", "csv", name);
export const sample = (name) => readFileSync(samplePath(name));
export const EXPECTED = JSON.parse(sample("expected.json").toString());

export const listOf = (file, layout) =>
	readKeyList(readSheet(typeof file === "string" ? Buffer.from(file) : file), layout);
export const planOf = (file, layout) => planCsvImport(matchRows(listOf(file, layout), []));
export const keysIn = (file, layout) => planOf(file, layout).added;
export const key = (label, fields = {}) => ({ label, code: null, quantity: 1, tags: [], notes: null, ...fields });

export const keysOf = (library) => library.read(readListedKeys);
export const fieldsOf = ({ label, code, quantity, tags, notes }) => ({ label, code, quantity, tags, notes });
export const importInto = (library, file, options) =>
	importKeyList(library, listOf(file), { fileName: "keys.csv", ...options });
export const briefly = (file, layout) =>
	keysIn(file, layout).map(({ label, code, quantity }) => [label, code, quantity]);
