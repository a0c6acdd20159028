import { Failure } from "@/core/failure";

export const STATUS_OF = {
	malformed: 400,
	notFound: 404,
	otherVersion: 409,
	tooLarge: 413,
	wrongType: 415,
	tooOften: 429,
	busy: 503,
} as const;

export type RefusalKind = keyof typeof STATUS_OF;

/** A request that will not be analysed. Its message never quotes what was sent. */
export class Refusal extends Failure<RefusalKind> {}
