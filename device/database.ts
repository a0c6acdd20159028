import { openDatabaseAsync } from "expo-sqlite";
import type { Database } from "@/core/ports";
import { claimStorage } from "./storage-claim";

export async function openDatabase(): Promise<Database> {
	await claimStorage();
	const sqlite = await openDatabaseAsync("library.db");
	return {
		exec: (script) => sqlite.execAsync(script),
		run: async (statement, values = []) => void (await sqlite.runAsync(statement, values)),
		all: (statement, values = []) => sqlite.getAllAsync(statement, values),
		close: () => sqlite.closeAsync(),
	};
}
