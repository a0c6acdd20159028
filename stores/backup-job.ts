import { create } from "zustand";
import type { AutomaticBackup } from "@/core/backup/automatic";
import type { Decision, ImportPreview, PlanPreview } from "@/core/backup/import-backup";
import type { Stage } from "@/core/backup/progress";
import { createJob, type JobControls, type Working } from "./job";

type Question =
	| { name: "password"; error?: string; answer(password: string): void }
	| { name: "missing-photos"; labels: string[]; answer(): void }
	| { name: "preview"; preview: ImportPreview; answer(decision: Decision): void }
	| { name: "restore"; backup: AutomaticBackup; plan: PlanPreview; answer(): void };

export type BackupStep = Working<Stage> | Question;
export type BackupControls = JobControls<Stage, Question>;

/** The one backup, import or restore under way. Its result is the sentence to end on. */
export const backupJob = createJob<Stage, string, Question>();

/** What was overruled in the preview. It is kept here, so that it survives a lock. */
export const useOverruled = create<{ chosen: ReadonlySet<string> }>(() => ({ chosen: new Set() }));
