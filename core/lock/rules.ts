import { Failure } from "@/core/failure";

export type LockFailure = "invalid-pin" | "wrong-pin" | "blocked" | "no-pin" | "pin-exists";

export function refuseInvalidPin(pin: string) {
	if (!/^\d{4,8}$/.test(pin)) throw new Failure<LockFailure>("invalid-pin", "A PIN has 4 to 8 digits.");
}

export const TIMEOUTS_MIN = [0, 1, 5, 15] as const;
export type TimeoutMin = (typeof TIMEOUTS_MIN)[number];

const MINUTE_MS = 60_000;
const ATTEMPTS_BEFORE_BLOCK = 5;
const FIRST_BLOCK_MS = 30_000;
const ERRAND_MS = 2 * MINUTE_MS;
// Network time nudges a phone's clock by less than this.
const CLOCK_SLACK_MS = 2_000;

/** How long input is blocked after so many wrong PINs in a row. */
export const blockMsAfter = (failedAttempts: number) =>
	failedAttempts < ATTEMPTS_BEFORE_BLOCK ? 0 : FIRST_BLOCK_MS * 2 ** (failedAttempts - ATTEMPTS_BEFORE_BLOCK);

/** How long the app may stay in the background unlocked. An errand is its own picker, share sheet or prompt. */
export const graceMs = (timeoutMin: TimeoutMin, onErrand: boolean) =>
	Math.max(timeoutMin * MINUTE_MS, onErrand ? ERRAND_MS : 0);

/** A reading of two clocks, since the user can set the wall clock and the steady one may pause during sleep. */
export interface Instant {
	wallMs: number;
	steadyMs: number;
}

/** The longer of the two measures. A wall clock that was set back could hide any length of sleep. */
export function msBetween(from: Instant, to: Instant): number {
	const wall = to.wallMs - from.wallMs;
	const steady = to.steadyMs - from.steadyMs;
	return wall < steady - CLOCK_SLACK_MS ? Infinity : Math.max(wall, steady);
}

export const timeoutName = (minutes: TimeoutMin) => (minutes === 0 ? "Immediately" : `${minutes} min`);

/** "30 s", "1 min 5 s", "2 h 8 min": rounded up, so it never reads zero during a block. */
export function waitName(ms: number): string {
	const seconds = Math.ceil(ms / 1000);
	const minutes = Math.ceil(seconds / 60);
	const pair = (count: number, large: string, small: string) =>
		[count >= 60 && `${Math.floor(count / 60)} ${large}`, count % 60 > 0 && `${count % 60} ${small}`]
			.filter(Boolean)
			.join(" ");
	return seconds < 3600 ? pair(seconds, "min", "s") : pair(minutes, "h", "min");
}
