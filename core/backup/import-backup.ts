import { isFailure } from "@/core/failure";
import type { Transaction } from "@/core/library/connection";
import { type Copy, latest } from "@/core/library/copy";
import type { Library } from "@/core/library/library";
import { readCopy } from "@/core/library/read-copy";
import type { ByteSource } from "@/core/ports";
import { momentOf } from "@/core/text";
import { type AutomaticBackup, withAutomaticBackup } from "./automatic";
import type { Cipher } from "./cipher";
import { BackupFailure } from "./failure";
import type { ProtectedManifest } from "./manifest";
import type { ImportCounts, ImportMode, ImportPlan } from "./plan";
import { planMerge } from "./plan-merge";
import { planReplace } from "./plan-replace";
import type { Progress } from "./progress";
import { unlock, UNPROTECTED } from "./protection";
import { type OpenBackup, openBackup } from "./read-backup";
import { readState } from "./revisions";
import { withStagedPhotos } from "./stage-photos";
import { dismissImportBanner, raiseImportBanner, recordTransfer } from "./transfers";
import { PARTIAL_CANNOT_REPLACE } from "./wording";
import { writePlan } from "./write-plan";

const PASSWORD_TRIES = 3;
/** Two devices that are both on time can still differ by this much. */
const CLOCK_SLACK_MS = 15 * 60_000;

export type PlanPreview = Pick<ImportPlan, "changes" | "counts" | "overwrites">;

export interface ImportPreview {
	createdAt: string;
	keyCount: number;
	/** It holds only the keys of some tags. */
	partial: boolean;
	/** The backup's latest date, if that has yet to come. */
	futureDate: string | null;
	libraryIsEmpty: boolean;
	/** A partial backup never removes keys that it does not hold. */
	canReplace: boolean;
	/** What a mode would do, with nothing overruled. */
	of(mode: ImportMode): PlanPreview;
}

export interface Decision {
	mode: ImportMode;
	/** The ids of the choices that were made among a Merge's changes. */
	chosen?: ReadonlySet<string>;
}

/** The questions of an import, in their order. Throwing from any of them ends it with nothing changed. */
export interface ImportDialogue {
	/** After a wrong password it is asked again, with the failure and the number of tries left. */
	askPassword(retry?: { failure: BackupFailure; triesLeft: number }): Promise<string>;
	/** Returning means going on without those photos. */
	confirmMissingPhotos(keyLabels: string[]): Promise<void>;
	/** Asked again if the library has changed since the preview was made. */
	decide(preview: ImportPreview): Promise<Decision>;
	progress?: Progress;
}

export async function importBackup(
	library: Library,
	file: ByteSource & { name: string },
	cipher: Cipher,
	dialogue: ImportDialogue,
): Promise<ImportCounts> {
	const backup = await openBackup(file, (manifest) => askUntilUnlocked(manifest, cipher, dialogue));
	const { createdAt, keyCount, encrypted, partial } = backup.manifest;
	const { mode, counts } = await bringIn(library, backup, dialogue, (mode) =>
		mode === "merge" ? `merging ${file.name}` : `replacing the library with ${file.name}`,
	);
	await raiseImportBanner(library, createdAt, partial);
	const transfer = { fileName: file.name, keyCount, mode, encrypted, partial };
	await recordTransfer(library, { direction: "import", format: "backup", ...transfer });
	return counts;
}

export interface RestoreDialogue extends Pick<ImportDialogue, "confirmMissingPhotos" | "progress"> {
	confirm(plan: PlanPreview): Promise<void>;
}

/** Puts the library back as it was. That is no import, so it leaves no banner and takes away the last one's. */
export async function restoreAutomaticBackup(library: Library, automatic: AutomaticBackup, dialogue: RestoreDialogue) {
	const decide = async (preview: ImportPreview) => {
		await dialogue.confirm(preview.of("replace"));
		return { mode: "replace" } as const;
	};
	// Held, since the backup that is made first may push this one out.
	const { counts } = await library.photoFiles.hold(async () => {
		const source = await library.files.openSource(automatic.path);
		try {
			const backup = await openBackup(source, async () => UNPROTECTED);
			const before = `restoring the library of ${momentOf(automatic.createdAt)}`;
			return await bringIn(library, backup, { ...dialogue, decide }, () => before);
		} finally {
			await source.close();
		}
	});
	await dismissImportBanner(library);
	return counts;
}

async function askUntilUnlocked(manifest: ProtectedManifest, cipher: Cipher, dialogue: ImportDialogue) {
	let password = await dialogue.askPassword();
	for (let triesLeft = PASSWORD_TRIES - 1; ; triesLeft--) {
		try {
			return await unlock(manifest, { cipher, password });
		} catch (failure) {
			if (!isFailure(failure, "wrong-password")) throw failure;
			if (triesLeft === 0) {
				throw new BackupFailure("wrong-password", "Wrong password. That was the third try, so nothing was imported.");
			}
			password = await dialogue.askPassword({ failure, triesLeft });
		}
	}
}

/**
 * Brings a backup in wholly or not at all. Photos are first written to files that no key owns, and one transaction
 * then makes them the library's. Whatever happens before it commits, those files are all there is to clear away.
 */
function bringIn(
	library: Library,
	backup: OpenBackup,
	dialogue: Omit<ImportDialogue, "askPassword">,
	nameOf: (mode: ImportMode) => string,
) {
	const { createdAt, keyCount, partial } = backup.manifest;
	const { progress } = dialogue;
	return withStagedPhotos(library, backup, progress, async (incoming) => {
		if (incoming.keysMissingPhotos.length > 0) await dialogue.confirmMissingPhotos(incoming.keysMissingPhotos);
		const futureDate = futureDateIn(incoming, createdAt, library.now());
		const theirIds = new Set(incoming.keys.map((key) => key.id));

		for (;;) {
			const [local, state] = await library.read(async (sql) => [await readCopy(sql), await readState(sql)] as const);
			const canReplace = !partial || local.keys.every(({ id }) => theirIds.has(id));
			const planOf = (mode: ImportMode, chosen: ReadonlySet<string> = new Set()) => {
				if (mode === "replace" && !canReplace) throw new BackupFailure("partial", PARTIAL_CANNOT_REPLACE);
				const options = { chosen, now: library.now(), newId: library.newId };
				return (mode === "merge" ? planMerge : planReplace)(local, incoming, options);
			};
			const libraryIsEmpty = local.keys.length === 0;
			const preview = { createdAt, keyCount, partial, futureDate, libraryIsEmpty, canReplace, of: planOf };
			const { mode, chosen } = await dialogue.decide(preview);
			const plan = planOf(mode, chosen);
			const commit = (sql: Transaction) => writePlan(sql, plan, mode, state);
			try {
				if (plan.overwrites) {
					await withAutomaticBackup(library, { before: nameOf(mode), progress }, commit);
				} else {
					await progress?.("saving", 0);
					await library.write(commit);
				}
				return { mode, counts: plan.counts };
			} catch (error) {
				if (!isFailure(error, "library-changed")) throw error;
			}
		}
	});
}

function futureDateIn({ keys, deletions }: Copy, createdAt: string, now: Date): string | null {
	const dates = [...keys.map((key) => key.updatedAt), ...deletions.values()];
	const last = dates.reduce((a, b) => latest(a, b), createdAt);
	return Date.parse(last) > now.getTime() + CLOCK_SLACK_MS ? last : null;
}
