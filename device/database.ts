import { openDatabaseAsync, type SQLiteExecuteAsyncResult } from "expo-sqlite";
import type { Database, SqlValue } from "@/core/ports";
import { claimStorage } from "./storage-claim";

export async function openDatabase(): Promise<Database> {
	await claimStorage();
	const sqlite = await openDatabaseAsync("library.db");

	// Not runAsync: a statement that fails also fails to finalize, and that second error would hide a full disk.
	async function execute<Row, T>(
		text: string,
		values: SqlValue[],
		read: (result: SQLiteExecuteAsyncResult<Row>) => Promise<T>,
	) {
		const statement = await sqlite.prepareAsync(text);
		try {
			return await read(await statement.executeAsync<Row>(values));
		} finally {
			await statement.finalizeAsync().catch(() => undefined);
		}
	}

	return {
		exec: (script) => sqlite.execAsync(script),
		run: (text, values = []) => execute(text, values, async () => undefined),
		all: <Row>(text: string, values: SqlValue[] = []) =>
			execute<Row, Row[]>(text, values, (result) => result.getAllAsync()),
		close: () => sqlite.closeAsync(),
	};
}
