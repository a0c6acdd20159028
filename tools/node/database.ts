import Sqlite from "better-sqlite3";
import type { Database, SqlValue } from "@/core/ports";
import { libraryBusy } from "./library-folder";

export function openDatabase(file: string): Database {
	const sqlite = new Sqlite(file);
	try {
		// One process at a time: a second would take the first one's unsaved photos for leftovers.
		sqlite.exec("PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE; COMMIT");
	} catch (cause) {
		sqlite.close();
		if ((cause as { code?: string }).code !== "SQLITE_BUSY") throw cause;
		throw libraryBusy(cause);
	}

	// Under jest the addon's errors belong to another realm, where `instanceof Error` is false.
	async function attempt<T>(call: () => T): Promise<T> {
		try {
			return call();
		} catch (cause) {
			throw new Error((cause as Error).message, { cause });
		}
	}

	return {
		exec: (script) => attempt(() => void sqlite.exec(script)),
		run: (statement, values = []) => attempt(() => void sqlite.prepare(statement).run(values)),
		all: <Row>(statement: string, values: SqlValue[] = []) =>
			attempt(() => sqlite.prepare(statement).all(values) as Row[]),
		close: () => attempt(() => void sqlite.close()),
	};
}
