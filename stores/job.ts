import { create } from "zustand";
import { logError } from "@/core/error-log";
import { Failure, isFailure, messageOf } from "@/core/failure";
import { breathe } from "@/device/breather";
import { keepAwake } from "@/device/keep-awake";
import { refreshLibraryQueries } from "./queries";

export interface Working<Stage> {
	name: "working";
	stage: Stage;
	fraction: number;
}

export type JobOutcome<Result> = { name: "done"; result: Result } | { name: "cancelled" | "failed"; message: string };

interface JobState<Stage, Result, Question> {
	/** Set while the job runs. */
	step?: Working<Stage> | Question;
	/** How the last run ended. */
	outcome?: JobOutcome<Result>;
}

export interface JobControls<Stage, Question = never> {
	/** Await it between pieces of work: it lets the screen draw, and throws once the job is cancelled. */
	progress(stage: Stage, fraction: number): Promise<void>;
	/** Shows a question as the step, and gives its answer. Throws if the job is cancelled instead. */
	ask<Answer>(question: (answer: (value: Answer) => void) => Question): Promise<Answer>;
	/** Says that the work is done, and that what is left, such as a share sheet, waits on the user. */
	letSleep(): void;
}

// File calls on a phone never yield by themselves, so a job pauses this often for the screen and for Cancel.
const BREATH_MS = 50;

const everyCancel: (() => Promise<void>)[] = [];

/**
 * A kind of long work, of which one runs at a time. Its state is kept outside the screens, questions and all, so that
 * it survives a lock. The screen stays on while it works, but may sleep, and so lock, while it waits for an answer.
 */
export function createJob<Stage, Result, Question extends { name: string } = never>() {
	const useJob = create<JobState<Stage, Result, Question>>(() => ({}));
	let running: { cancel(): void; ended: Promise<void> } | undefined;

	/** Resolves when the job has ended, however it did. Ignored while one runs. */
	function start(stage: Stage, work: (controls: JobControls<Stage, Question>) => Promise<Result>): Promise<void> {
		if (running) return running.ended;
		const show = (step: Working<Stage> | Question) => useJob.setState({ step }, true);
		const cancellation = new Failure("cancelled", "Cancelled. Nothing was changed.");
		let cancelled = false;
		let refuseQuestion: ((reason: unknown) => void) | undefined;
		let lastBreath = 0;
		let letSleep = keepAwake();

		const controls: JobControls<Stage, Question> = {
			async progress(now, fraction) {
				if (now !== stage || Math.abs(Date.now() - lastBreath) > BREATH_MS) {
					stage = now;
					show({ name: "working", stage, fraction });
					await breathe();
					lastBreath = Date.now();
				}
				if (cancelled) throw cancellation;
			},
			letSleep: () => letSleep(),
			async ask<Answer>(question: (answer: (value: Answer) => void) => Question) {
				if (cancelled) throw cancellation;
				letSleep();
				try {
					return await new Promise<Answer>((resolve, reject) => {
						refuseQuestion = reject;
						show(question(resolve));
					});
				} finally {
					letSleep = keepAwake();
					show({ name: "working", stage, fraction: 0 });
				}
			},
		};

		show({ name: "working", stage, fraction: 0 });
		running = {
			cancel() {
				cancelled = true;
				refuseQuestion?.(cancellation);
			},
			ended: outcomeOf(() => work(controls)).then((outcome) => {
				running = undefined;
				letSleep();
				useJob.setState({ outcome }, true);
				void refreshLibraryQueries();
			}),
		};
		return running.ended;
	}

	/** Resolves once the job has cleared up. One that reports no more progress, because it is saving, finishes. */
	async function cancel(): Promise<void> {
		running?.cancel();
		await running?.ended;
	}

	const forgetOutcome = () => useJob.setState({ outcome: undefined });

	everyCancel.push(() => cancel().then(forgetOutcome));
	return { useJob, start, cancel, forgetOutcome };
}

async function outcomeOf<Result>(work: () => Promise<Result>): Promise<JobOutcome<Result>> {
	try {
		return { name: "done", result: await work() };
	} catch (error) {
		logError("run a job", error);
		return { name: isFailure(error, "cancelled") ? "cancelled" : "failed", message: messageOf(error) };
	}
}

/** Stops every job, and leaves no word of any. */
export const endAllJobs = () => Promise.all(everyCancel.map((cancel) => cancel()));
