import { Failure } from "@/core/failure";

type CsvFailure =
	"too-large" | "empty-file" | "spreadsheet" | "not-text" | "not-a-table" | "bad-choice" | "bad-quote" | "key-limit";

export const csvFailure = (kind: CsvFailure, message: string) => new Failure<CsvFailure>(kind, message);
