import { Failure } from "@/core/failure";

type BackupFailureKind =
	| "not-a-backup"
	| "incomplete"
	| "damaged"
	| "newer-version"
	| "too-large"
	| "wrong-password"
	| "password-needed"
	| "photos-damaged"
	| "unverified"
	| "library-changed"
	| "partial";

export class BackupFailure extends Failure<BackupFailureKind> {}

export const notABackup = () => new BackupFailure("not-a-backup", "This file is not a key backup.");

export const incomplete = () =>
	new BackupFailure("incomplete", "This backup is incomplete. Copy or download it again.");

export const damaged = (detail: string, cause?: unknown) =>
	new BackupFailure("damaged", `This backup is damaged: ${detail}`, { cause });
