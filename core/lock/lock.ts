import { logError, logged } from "@/core/error-log";
import { Failure } from "@/core/failure";
import type { FileStore, KeyValueStore } from "@/core/ports";
import { createQueue } from "@/core/queue";
import { createRecordStore, type LockRecord } from "./record";
import {
	blockMsAfter,
	graceMs,
	type Instant,
	type LockFailure,
	msBetween,
	refuseInvalidPin,
	type TimeoutMin,
} from "./rules";

interface LockParts {
	secureStore: KeyValueStore;
	files: FileStore;
	newSalt(): string;
	hashPin(pin: string, salt: string): Promise<string>;
	now(): Instant;
	onChange(state: LockState): void;
}

export interface LockOptions {
	biometrics: boolean;
	lockTimeoutMin: TimeoutMin;
}

export interface LockState {
	/** The library may be shown only while this is "open". */
	status: "loading" | "unreadable" | "locked" | "open";
	/** Null when the lock is off. */
	options: LockOptions | null;
}

const NO_BLOCK = { lockedUntil: null, lockedUntilWall: undefined };
const CLEAN_SLATE = { failedAttempts: 0, ...NO_BLOCK };

export function createLock({ secureStore, files, newSalt, hashPin, now, onChange }: LockParts) {
	const records = createRecordStore(secureStore, files);
	// One thing at a time, so that attempts made at once are each counted.
	const inTurn = createQueue();
	let record: LockRecord | null = null;
	let status: LockState["status"] = "loading";
	let absence: { since: Instant; onErrand: boolean } | null = null;

	function announce(next = status) {
		status = next;
		onChange({ status, options: record && { biometrics: record.biometrics, lockTimeoutMin: record.lockTimeoutMin } });
	}

	function current(): LockRecord {
		if (!record) throw new Failure<LockFailure>("no-pin", "No PIN is set.");
		return record;
	}

	async function save(changes: Partial<LockRecord>) {
		const next = { ...current(), ...changes };
		await records.save(next);
		record = next;
	}

	/** For changes that should hold for this run even if they cannot be stored. */
	async function saveIfPossible(changes: Partial<LockRecord>) {
		record = { ...current(), ...changes };
		await records.save(record).catch(logged("store the lock"));
	}

	/** A block ends as soon as either clock says so. */
	function blockedMs() {
		if (!record?.lockedUntil) return 0;
		const { steadyMs, wallMs } = now();
		return Math.max(0, Math.min(record.lockedUntil - steadyMs, (record.lockedUntilWall ?? Infinity) - wallMs));
	}

	function blockAfter(failedAttempts: number) {
		const length = blockMsAfter(failedAttempts);
		if (length === 0) return { failedAttempts, ...NO_BLOCK };
		const { steadyMs, wallMs } = now();
		return { failedAttempts, lockedUntil: steadyMs + length, lockedUntilWall: wallMs + length };
	}

	/** So that no reboot or change of date brings it back. */
	async function forgetServedBlock() {
		if (record?.lockedUntil && blockedMs() === 0) await saveIfPossible(NO_BLOCK);
	}

	function refuseWhileBlocked() {
		if (blockedMs() > 0) throw new Failure<LockFailure>("blocked", "Too many wrong PINs.");
	}

	async function secretFor(pin: string) {
		refuseInvalidPin(pin);
		const salt = newSalt();
		return { salt, pinHash: await hashPin(pin, salt) };
	}

	async function verify(pin: string) {
		refuseWhileBlocked();
		refuseInvalidPin(pin);
		const { salt, pinHash, failedAttempts } = current();
		const isRight = (await hashPin(pin, salt)) === pinHash;
		// Right or wrong, the result is stored before it shows: where nothing can be counted, nothing is learnt.
		await save(isRight ? CLEAN_SLATE : blockAfter(failedAttempts + 1));
		if (!isRight) throw new Failure<LockFailure>("wrong-pin", "Wrong PIN.");
	}

	async function load() {
		try {
			record = await records.read();
		} catch (error) {
			logError("read the lock", error);
			return announce("unreadable");
		}
		await forgetServedBlock();
		// The steady clock starts again with the phone, and then so does its count of the block.
		const latestEnd = record && blockAfter(record.failedAttempts).lockedUntil;
		if (latestEnd && record?.lockedUntil && record.lockedUntil > latestEnd) {
			await saveIfPossible({ lockedUntil: latestEnd });
		}
		announce(record ? "locked" : "open");
	}

	async function remove() {
		await records.remove();
		record = null;
		announce("open");
	}

	return {
		blockedMs,
		load: () => inTurn(load),
		checkPin: (pin: string) => inTurn(() => verify(pin)),
		unlock: (pin: string) => inTurn(() => verify(pin).then(() => announce("open"))),

		/** `prompt` shows the phone's own prompt and tells whether it recognised the user. */
		async unlockWithBiometrics(prompt: () => Promise<boolean>) {
			if (!record?.biometrics || blockedMs() > 0 || !(await prompt())) return;
			await inTurn(async () => {
				refuseWhileBlocked();
				await saveIfPossible(CLEAN_SLATE);
				announce("open");
			});
		},

		turnOn: (pin: string) =>
			inTurn(async () => {
				if (record || status !== "open") throw new Failure<LockFailure>("pin-exists", "A PIN is already set.");
				const created: LockRecord = { ...(await secretFor(pin)), ...CLEAN_SLATE, biometrics: false, lockTimeoutMin: 0 };
				await records.create(created);
				record = created;
				announce();
			}),

		changePin: (currentPin: string, newPin: string) =>
			inTurn(async () => {
				await verify(currentPin);
				await save(await secretFor(newPin));
			}),

		turnOff: (pin: string) => inTurn(() => verify(pin).then(remove)),

		/** Without the PIN: for when the library has been erased, or its owner has been proved in another way. */
		discard: () => inTurn(remove),

		setOptions: (options: Partial<LockOptions>) => inTurn(() => save(options).then(() => announce())),

		leave(onErrand: boolean) {
			void inTurn(forgetServedBlock);
			absence ??= { since: now(), onErrand };
			if (record && graceMs(record.lockTimeoutMin, onErrand) === 0) announce("locked");
		},

		comeBack() {
			void inTurn(forgetServedBlock);
			if (record && absence && msBetween(absence.since, now()) > graceMs(record.lockTimeoutMin, absence.onErrand)) {
				announce("locked");
			}
			absence = null;
		},
	};
}
