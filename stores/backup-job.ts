import { create } from "zustand";
import { BackupFailure } from "@/core/backup/failure";
import type { ImportPreview } from "@/core/backup/import-backup";
import type { ImportMode } from "@/core/backup/plan-import";
import type { Progress, Stage } from "@/core/backup/progress";
import { messageOf } from "@/core/failure";
import { breathe } from "@/device/breather";
import { refreshLibraryQueries } from "./queries";

export type BackupStep =
	| { name: "working"; stage: Stage; fraction: number }
	| { name: "password"; error?: string; answer(password: string): void }
	| { name: "missing-photos"; labels: string[]; answer(): void }
	| { name: "preview"; preview: ImportPreview; answer(mode: ImportMode): void };

interface BackupJob {
	/** Set while a job runs. */
	step?: BackupStep;
	/** How the last one ended. */
	outcome?: string;
}

/** The one backup or import under way. It is kept here, questions and all, so that it survives a lock. */
export const useBackupJob = create<BackupJob>(() => ({}));

export interface JobControls {
	progress: Progress;
	ask<Answer>(question: (answer: (value: Answer) => void) => BackupStep): Promise<Answer>;
}

// File calls on a phone never yield by themselves, so the job pauses this often for the screen and for Cancel.
const BREATH_MS = 50;

let running: { cancel(): void; ended: Promise<void> } | undefined;

/** Runs `work`, which gives the sentence to end on. A second job is ignored while one runs. */
export function startBackupJob(stage: Stage, work: (controls: JobControls) => Promise<string>) {
	if (running) return;
	const show = (step: BackupStep) => useBackupJob.setState({ step }, true);
	const cancellation = new BackupFailure("cancelled", "Cancelled. Nothing was changed.");
	let cancelled = false;
	let refuseQuestion: ((reason: unknown) => void) | undefined;
	let lastBreath = 0;

	const controls: JobControls = {
		async progress(now, fraction) {
			stage = now;
			if (Math.abs(Date.now() - lastBreath) > BREATH_MS) {
				show({ name: "working", stage, fraction });
				await breathe();
				lastBreath = Date.now();
			}
			if (cancelled) throw cancellation;
		},
		ask: <Answer>(question: (answer: (value: Answer) => void) => BackupStep) =>
			new Promise<Answer>((resolve, reject) => {
				if (cancelled) return reject(cancellation);
				refuseQuestion = reject;
				show(question(resolve));
			}).finally(() => show({ name: "working", stage, fraction: 0 })),
	};

	show({ name: "working", stage, fraction: 0 });
	running = {
		cancel() {
			cancelled = true;
			refuseQuestion?.(cancellation);
		},
		ended: work(controls)
			.catch(messageOf)
			.then((outcome) => {
				running = undefined;
				useBackupJob.setState({ outcome }, true);
				void refreshLibraryQueries();
			}),
	};
}

/** Resolves once the job has cleared up. One that is already saving finishes. */
export async function cancelBackupJob(): Promise<void> {
	running?.cancel();
	await running?.ended;
}

export const forgetBackupOutcome = () => useBackupJob.setState({ outcome: undefined });
