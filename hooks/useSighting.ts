import { useEffect, useRef, useState } from "react";
import { logged } from "@/core/error-log";
import type { OpenPicture } from "@/core/library/open-picture";
import type { Photo } from "@/core/library/model";
import { keepWhole } from "@/core/library/new-photo";
import { refusalOf, withFinds } from "@/core/library/sighting";
import type { Point } from "@/core/recognition/math/geometry";
import { type FoundKey, readKeys, type ReadOptions } from "@/core/recognition/read-key";
import { createPause, inForeground } from "@/device/pacing";
import { openShot, type Shot } from "@/device/shot";
import { useAction } from "./useAction";
import { useLibrary } from "./useLibrary";

/** A shot that stays open at full size, so that a tap can choose a key in it or look for one. */
export interface Sighting {
	picture: OpenPicture;
	/** All of the shot, as a staged picture. */
	whole: Photo;
	keys: FoundKey[];
	/** The last search found nothing new. */
	searchedInVain: boolean;
}

/**
 * Finds the keys in a shot. `settle` is told of them, and after a tap of its point too. It answers whether it is done
 * with the picture; if not, that stays open as `sighting`.
 */
export function useSighting(
	settle: (picture: OpenPicture, keys: FoundKey[], tapped?: Point) => Promise<boolean>,
	{ thorough }: Pick<ReadOptions, "thorough"> = {},
) {
	const library = useLibrary();
	const { run, error } = useAction();
	const [progress, setProgress] = useState<number | null>(null);
	// Kept here, so that the torch is still on for a retake.
	const [torch, setTorch] = useState(false);
	const [sighting, setSighting] = useState<Sighting | null>(null);
	const open = useRef<{ close?(): void; gone: boolean; working: boolean }>({ gone: false, working: false });

	function close() {
		open.current.close?.();
		open.current.close = undefined;
		setSighting(null);
	}

	useEffect(() => {
		const state = open.current;
		state.gone = false;
		return () => {
			state.gone = true;
			if (!state.working) close();
		};
	}, []);

	/** Shows progress. The picture stays open to the end, even if the screen goes. */
	async function working(work: () => Promise<void>) {
		open.current.working = true;
		setProgress(0);
		try {
			await inForeground(work);
		} finally {
			open.current.working = false;
			setProgress(null);
			if (open.current.gone) close();
		}
	}

	async function read(shot: Shot) {
		const picture = await openShot(shot);
		const staged: string[] = [];
		open.current.close = () => {
			picture.close().catch(logged("close a picture"));
			if (staged.length > 0) void library.photoFiles.release(staged);
		};
		try {
			const keys = await readKeys(picture, { thorough, pause: createPause(setProgress) });
			if (await settle(picture, keys)) return close();
			const { photo: whole } = await keepWhole(library, picture, refusalOf(keys));
			staged.push(whole.path);
			setSighting({ picture, whole, keys, searchedInVain: false });
		} catch (thrown) {
			close();
			throw thrown;
		}
	}

	const shoot = (source: () => Promise<Shot | null>) =>
		run(async () => {
			const shot = await source();
			if (shot) await working(() => read(shot));
		});

	/** Does something with the open shot, which is closed if that answers true. */
	const withSighting = (work: (sighting: Sighting) => Promise<boolean>) =>
		run(() => working(async () => void (sighting && (await work(sighting)) && close())));

	const searchAt = (near: Point) =>
		withSighting(async (seen) => {
			const keys = withFinds(
				seen.keys,
				await readKeys(seen.picture, { near, thorough, pause: createPause(setProgress) }),
			);
			if (await settle(seen.picture, keys, near)) return true;
			setSighting({ ...seen, keys, searchedInVain: keys.every((key) => seen.keys.includes(key)) });
			return false;
		});

	/** Gives up the open shot. False while it is being worked on. */
	function retake(): boolean {
		if (!open.current.working) close();
		return !open.current.working;
	}

	return { shoot, searchAt, withSighting, retake, sighting, run, progress, error, torch, setTorch };
}

export type Camera = ReturnType<typeof useSighting>;
