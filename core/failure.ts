/** Something that went wrong in an expected way. Its message is written for the user. */
export class Failure<Kind extends string = string> extends Error {
	constructor(
		readonly kind: Kind,
		message: string,
		options?: ErrorOptions,
	) {
		super(message, options);
	}
}

export function isFailure<Kind extends string>(error: unknown, kind: Kind): error is Failure<Kind> {
	return error instanceof Failure && error.kind === kind;
}

// Node, Android, iOS (Cocoa error 640), SQLite and browsers each word a full disk differently.
// In a browser, SQLite reports a write past the quota as an I/O error.
const FULL_DISK =
	/ENOSPC|EDQUOT|no space left|enough space|out of space|Code=640|SQLITE_FULL|disk is full|disk I\/O error|QuotaExceeded/i;

export function isStorageFull(error: unknown): boolean {
	if (typeof error !== "object" || error === null) return false;
	const { name, code, message, cause } = error as Record<string, unknown>;
	// A Failure's message may quote the user's own text.
	const ownWords = error instanceof Failure ? "" : `${name} ${code} ${message}`;
	return FULL_DISK.test(ownWords) || isStorageFull(cause);
}

/** The sentence to show for anything thrown. */
export function messageOf(error: unknown): string {
	if (isStorageFull(error)) return "Not enough storage.";
	if (error instanceof Failure) return error.message;
	const detail = (error as { message?: unknown } | null)?.message;
	return typeof detail === "string" && detail ? `Something went wrong: ${detail}` : "Something went wrong.";
}
