export type Stage = "writing" | "verifying" | "reading" | "saving";

/** Called between photos, and awaited. To cancel the job, throw. */
export type Progress = (stage: Stage, fraction: number) => void | Promise<void>;
