import { useState } from "react";
import { type MeasuredPhoto, measurePhoto } from "@/core/library/measure-photos";
import { breathe } from "@/device/breather";
import { developShot, type Shot } from "@/device/shot";
import { useAction } from "./useAction";
import { useLibrary } from "./useLibrary";
import { rememberReading } from "./useReading";

export type Shooting = ReturnType<typeof useShooting>;

/** Turns a shot into a measured photo. `onPhoto` takes over its staged file. */
export function useShooting(onPhoto: (measured: MeasuredPhoto) => void | Promise<void>) {
	const library = useLibrary();
	const { run, error } = useAction();
	const [progress, setProgress] = useState<number | null>(null);
	// Kept here, so that the torch is still on for a retake.
	const [torch, setTorch] = useState(false);

	function showProgress(fraction: number) {
		setProgress(fraction);
		return breathe();
	}

	const shoot = (source: () => Promise<Shot | null>) =>
		run(async () => {
			const shot = await source();
			if (!shot) return;
			setProgress(0);
			try {
				const measured = await measurePhoto(library, await developShot(shot), showProgress);
				rememberReading(measured);
				await onPhoto(measured);
			} finally {
				setProgress(null);
			}
		});

	return { shoot, run, progress, error, torch, setTorch };
}
