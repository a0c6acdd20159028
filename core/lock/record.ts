import * as z from "zod/mini";
import { logged } from "@/core/error-log";
import type { FileStore, KeyValueStore } from "@/core/ports";
import { TIMEOUTS_MIN } from "./rules";

const recordRule = z.object({
	salt: z.string(),
	pinHash: z.string(),
	biometrics: z.boolean(),
	lockTimeoutMin: z.literal(TIMEOUTS_MIN),
	failedAttempts: z.int().check(z.nonnegative()),
	/** The end of a block on the steady clock, which setting the date back cannot put off. */
	lockedUntil: z.nullable(z.number()),
	/** Its end on the wall clock, which goes on during sleep and over a reboot. Version 1.0 stored none. */
	lockedUntilWall: z.optional(z.number()),
});

export type LockRecord = z.infer<typeof recordRule>;

const ITEM = "lock";
const MARKER = "lock-enabled";

/**
 * The record is in the secure store, but an empty file beside the library says whether the lock is on. The file goes
 * with an uninstall, which an iOS keychain item does not; and it stays when Android's keystore loses an item.
 */
export function createRecordStore(secureStore: KeyValueStore, files: FileStore) {
	const save = (record: LockRecord) => secureStore.setItem(ITEM, JSON.stringify(record));
	// Without the file the item means nothing, and the next launch tries again.
	const dropItem = () => secureStore.removeItem(ITEM).catch(logged("remove the PIN"));

	return {
		save,

		/** Null when the lock is off. Rejects when it is on and the record cannot be read. */
		async read(): Promise<LockRecord | null> {
			if ((await files.size(MARKER)) !== null) {
				return recordRule.parse(JSON.parse((await secureStore.getItem(ITEM)) ?? ""));
			}
			await dropItem();
			return null;
		},

		async create(record: LockRecord) {
			await save(record);
			await files.write(MARKER, new Uint8Array());
		},

		async remove() {
			await files.remove(MARKER);
			await dropItem();
		},
	};
}
