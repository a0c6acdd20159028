import { useEffect, useRef, useState } from "react";
import { identify } from "@/core/library/identify";
import { cutOut, type MeasuredPhoto } from "@/core/library/new-photo";
import { recordScan } from "@/core/library/scans";
import type { FoundKey } from "@/core/recognition/read-key";
import { breathe } from "@/device/breather";
import { useLibrary } from "./useLibrary";
import { useSighting } from "./useSighting";

export type Strays = ReturnType<typeof useStrays>;

/** Such a shot leaves nothing to tap, so it need not stay open. */
const isOneReadKey = (keys: FoundKey[]) => keys.length === 1 && keys[0].reading.ok;

/** The unknown keys of one shot, each cut out and, if it can be read, recorded as a scan. */
export function useStrays() {
	const library = useLibrary();
	const [cutOuts, setCutOuts] = useState(new Map<FoundKey, MeasuredPhoto>());
	const staged = useRef({ paths: [] as string[], gone: false });

	const release = () => void library.photoFiles.release(staged.current.paths.splice(0));

	useEffect(() => {
		const state = staged.current;
		state.gone = false;
		return () => {
			state.gone = true;
			void library.photoFiles.release(state.paths.splice(0));
		};
	}, [library]);

	const camera = useSighting(async (picture, keys) => {
		const made = new Map<FoundKey, MeasuredPhoto>();
		for (const key of keys) {
			const stray = cutOuts.get(key) ?? (await cutOut(library, picture, key));
			made.set(key, stray);
			if (cutOuts.has(key)) continue;
			staged.current.paths.push(stray.photo.path);
			if (stray.reading.ok) await recordScan(library, stray.photo, "local", await identify(library, stray.reading));
			if (keys.length > 1) await breathe();
		}
		if (staged.current.gone) release();
		setCutOuts(made);
		return isOneReadKey(keys);
	});

	/** Back to the camera. */
	function finish() {
		if (!camera.retake()) return;
		setCutOuts(new Map());
		release();
	}

	return { camera, cutOuts, isOneReadKey: isOneReadKey([...cutOuts.keys()]), finish };
}
