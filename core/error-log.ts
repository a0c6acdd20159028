import { Failure, isStorageFull } from "./failure";

/** An error without its message, which may quote a label, a code or a file's name. */
export interface LoggedError {
	place: string;
	/** The class and code of the error, then of each cause. */
	kinds: string[];
	frames: string[];
}

/** Fixed text only, so that nothing of the user's can be passed as a place. */
type Fixed<Text extends string> = string extends Text ? never : Text;

const MAX_CAUSES = 4;
const MAX_FRAMES = 6;
const CLASS_NAME = /^\w*(Error|Exception)$/;
const SYSTEM_CODE = /^(E[A-Z]{3,}|(E|ERR|SQLITE)_[A-Z_]+)$/;

let keep: ((entry: LoggedError) => void) | undefined;

/** The app says where entries go. Until it does, as on the command line, they go nowhere. */
export function keepErrorsWith(keeper: typeof keep) {
	keep = keeper;
}

function causesOf(error: unknown, left = MAX_CAUSES): unknown[] {
	const cause = (error as Error | null)?.cause;
	return cause === undefined || left === 0 ? [error] : [error, ...causesOf(cause, left - 1)];
}

function kindOf(error: unknown): string {
	if (error instanceof Failure) return error.kind;
	const { name, code, stack } = Object(error);
	if (typeof stack !== "string") return typeof error;
	return [CLASS_NAME.test(name) ? name : "Error", SYSTEM_CODE.test(code) && code].filter(Boolean).join(" ");
}

function framesOf(error: unknown): string[] {
	const { stack, message } = Object(error);
	// A stack opens with the message, whose lines could pass for frames.
	if (typeof stack !== "string" || typeof message !== "string" || !stack.includes(message)) return [];
	const lines = stack.split("\n").slice(message.split("\n").length);
	return lines.flatMap((line) => /^\s+at (.+)/.exec(line)?.[1] ?? []).slice(0, MAX_FRAMES);
}

/** Notes an error that nobody expected. A `Failure` is expected, unless something else caused it. */
export function logError<Place extends string>(place: Fixed<Place>, error: unknown): void {
	const causes = causesOf(error);
	if (causes.every((cause) => cause instanceof Failure)) return;
	const kinds = [...causes.map(kindOf), ...(isStorageFull(error) ? ["storage-full"] : [])];
	keep?.({ place, kinds, frames: framesOf(causes[causes.length - 1]) });
}

/** For `.catch(logged("place"))`: logs the error and goes on with `fallback`. */
export const logged =
	<Place extends string, Fallback = undefined>(place: Fixed<Place>, fallback?: Fallback) =>
	(error: unknown) => {
		logError(place, error);
		return fallback as Fallback;
	};
