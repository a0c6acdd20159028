import { Failure } from "@/core/failure";

type CsvFailure =
	"too-large" | "empty-file" | "spreadsheet" | "not-text" | "no-headings" | "two-headings" | "bad-quote" | "key-limit";

export const csvFailure = (kind: CsvFailure, message: string) => new Failure<CsvFailure>(kind, message);
