import { Failure } from "@/core/failure";
import type { Database, Sql, SqlValue } from "@/core/ports";
import { createQueue } from "@/core/queue";

export interface Transaction extends Sql {
	/** Keys whose rows were written, for whoever keeps a copy in memory. */
	changedKeyIds: Set<string>;
}

/** A script, or code for what SQL cannot work out. */
export type Migration = string | ((sql: Sql) => Promise<void>);

export type Connection = Awaited<ReturnType<typeof connect>>;

/**
 * Migrates the database and guards its one connection. Reads queue with writes, so none sees half a transaction;
 * it follows that work inside `read` or `write` must not call either again.
 */
export async function connect(database: Database, migrations: Migration[]) {
	const inTurn = createQueue();
	const listeners = new Set<(keyIds: Set<string>) => void>();

	const read = <T>(work: (sql: Sql) => Promise<T>) => inTurn(() => work(database));

	const write = <T>(work: (transaction: Transaction) => Promise<T>) =>
		inTurn(async () => {
			const changedKeyIds = new Set<string>();
			let result: T;
			try {
				await database.exec("BEGIN IMMEDIATE");
				result = await work({ ...database, changedKeyIds });
				await database.exec("COMMIT");
			} catch (error) {
				// On a full disk SQLite has rolled back already, and says so.
				await database.exec("ROLLBACK").catch(() => undefined);
				throw error;
			}
			if (changedKeyIds.size > 0) for (const listener of listeners) listener(changedKeyIds);
			return result;
		});

	function onKeysChanged(listener: (keyIds: Set<string>) => void) {
		listeners.add(listener);
		return () => void listeners.delete(listener);
	}

	// A fingerprint describes a key's cuts, so deleted rows are overwritten.
	await database.exec("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY");
	const [{ user_version: version }] = await database.all<{ user_version: number }>("PRAGMA user_version");
	if (version > migrations.length) {
		throw new Failure("newer-library", "This library was saved by a newer version. Update the app to open it.");
	}
	for (let next = version; next < migrations.length; next++) {
		const migration = migrations[next];
		await write(async (sql) => {
			await (typeof migration === "string" ? sql.exec(migration) : migration(sql));
			await sql.exec(`PRAGMA user_version = ${next + 1}`);
		});
	}

	return { read, write, onKeysChanged, close: () => inTurn(() => database.close()) };
}

const ROWS_PER_STATEMENT = 200;

/** Many rows to a statement: on a phone and in a browser, each statement is a trip to another thread. */
export async function insertRows(sql: Sql, into: string, rows: SqlValue[][], onConflict = "") {
	for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
		const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
		const row = `(${batch[0].map(() => "?").join()})`;
		await sql.run(`INSERT INTO ${into} VALUES ${batch.map(() => row).join()} ${onConflict}`, batch.flat());
	}
}

/** For `IN`, with the list bound as one JSON value, however long it is. */
export const LIST = "(SELECT value FROM json_each(?))";
