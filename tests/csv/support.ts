import { readFileSync } from "node:fs";
import { join } from "node:path";
import { importKeyList } from "@/core/csv/import";
import { readListedKeys } from "@/core/csv/listed-keys";
import { parseKeyList } from "@/core/csv/read";

const samplePath = (name) => join(__dirname, "..", "fixtures", "csv", name);
export const sample = (name) => readFileSync(samplePath(name));
export const EXPECTED = JSON.parse(sample("expected.json").toString());

export const listOf = (file) => parseKeyList(typeof file === "string" ? Buffer.from(file) : file);
export const keysIn = (file) => listOf(file).keys.map((row) => row.fields);
export const key = (label, fields = {}) => ({ label, code: null, quantity: 1, tags: [], notes: null, ...fields });

export const keysOf = (library) => library.read(readListedKeys);
export const fieldsOf = ({ label, code, quantity, tags, notes }) => ({ label, code, quantity, tags, notes });
export const importInto = (library, file, options) =>
	importKeyList(library, listOf(file), { fileName: "keys.csv", ...options });
