import { useState } from "react";
import { messageOf } from "@/core/failure";
import type { MeasuredPhoto } from "@/core/library/new-photo";
import { clearScans, type EarlierScan, listScans, reopenScan } from "@/core/library/scans";
import { createPause, inForeground } from "@/device/pacing";
import { openStoredPhoto } from "@/device/shot";
import { refreshLibraryQueries } from "@/stores/queries";
import { useAction } from "./useAction";
import { useLibrary, useLibraryQuery } from "./useLibrary";

export function useEarlierScans() {
	const library = useLibrary();
	const { run, error } = useAction();
	const { data: scans, error: loadError } = useLibraryQuery(["earlier scans"], listScans);
	const [opened, setOpened] = useState<MeasuredPhoto | null>(null);
	const [progress, setProgress] = useState<number | null>(null);

	const open = (scan: EarlierScan) =>
		run(async () => {
			setProgress(0);
			const measurer = { open: openStoredPhoto, pause: createPause(setProgress) };
			setOpened(await inForeground(() => reopenScan(library, measurer, scan)).finally(() => setProgress(null)));
		});

	const clear = () => run(() => clearScans(library).then(refreshLibraryQueries));

	const close = () => setOpened(null);
	return { scans, opened, progress, error: error ?? (loadError && messageOf(loadError)), open, close, clear };
}
