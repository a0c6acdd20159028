import { logError } from "./error-log";
import type { KeyValueStore } from "./ports";
import { createQueue } from "./queue";

/** A stored list of past events, newest first. The oldest fall off the end. */
export function createHistory<Entry>(name: string, limit = 100) {
	const inTurn = createQueue();

	async function list(storage: KeyValueStore): Promise<Entry[]> {
		const stored = await storage.getItem(name);
		try {
			const entries: unknown = JSON.parse(stored ?? "[]");
			return Array.isArray(entries) ? entries : [];
		} catch (error) {
			// A garbled list must not keep anyone from making the next export.
			logError("read a history", error);
			return [];
		}
	}

	const revise = (storage: KeyValueStore, change: (entries: Entry[]) => Entry[]) =>
		inTurn(async () => storage.setItem(name, JSON.stringify(change(await list(storage)).slice(0, limit))));

	const add = (storage: KeyValueStore, entry: Entry) => revise(storage, (entries) => [entry, ...entries]);

	return { list, add, revise };
}
