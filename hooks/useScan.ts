import { router } from "expo-router";
import type { OnlineResult } from "@/core/analysis/deeper-analysis";
import { removePhotoFromKey } from "@/core/library/edit-keys";
import { identify, judgeMatches } from "@/core/library/identify";
import type { Library } from "@/core/library/library";
import type { KeyCard, Photo } from "@/core/library/model";
import type { MeasuredPhoto } from "@/core/library/new-photo";
import { addScanToKey, readOutcome, recordChoice, recordScan } from "@/core/library/scans";
import { refreshLibraryQueries } from "@/stores/queries";
import { offerUndo } from "@/stores/undo";
import { useAction } from "./useAction";
import { useDraftActions } from "./useDraftActions";
import { useLibrary, useLibraryQuery } from "./useLibrary";

export type Scan = ReturnType<typeof useScan>;

/** Kept beside the stray, so that they are still there after a look at the shot's other keys. */
const onlineResults = new WeakMap<MeasuredPhoto, OnlineResult>();

async function readResults(library: Library, stray: MeasuredPhoto) {
	const { reading } = stray;
	const outcome = await readOutcome(library, stray.photo.id);
	const ownCopy = outcome.added?.photoId;
	const online = onlineResults.get(stray);
	if (reading.ok && !online) return { ...outcome, online: false, ...(await identify(library, reading, ownCopy)) };
	const key = reading.ok && !online?.shape ? reading : { signature: null, shape: online?.shape ?? null };
	return { ...outcome, online: Boolean(online), ...(await judgeMatches(library, key, online?.matches ?? [], ownCopy)) };
}

export type ScanResults = Awaited<ReturnType<typeof readResults>>;

/** A stray's matches, the server's once it has given any, as they stand against the library now. */
export const useScanResults = (stray: MeasuredPhoto) =>
	useLibraryQuery(["scan", stray.photo.id], (library) => readResults(library, stray));

/** An unknown key's results, and what can be done with them. */
export function useScan(stray: MeasuredPhoto) {
	const library = useLibrary();
	const { beginCopy } = useDraftActions();
	const { run, runAlways, error } = useAction();
	const { data: results, error: loadError } = useScanResults(stray);
	const { photo } = stray;

	const showOnline = (result: OnlineResult) =>
		runAlways(async () => {
			onlineResults.set(stray, result);
			await refreshLibraryQueries();
			await recordScan(library, photo, "online", await readResults(library, stray));
		});

	const confirm = (keyId: string) =>
		runAlways(async () => {
			if (results?.chosenKeyId === keyId) return;
			await recordChoice(library, photo.id, keyId);
			await refreshLibraryQueries();
		});

	const addPhoto = ({ id, label }: KeyCard, onAdded?: () => void) =>
		run(async () => {
			if ((await readOutcome(library, photo.id)).added) return;
			const copyId = await addScanToKey(library, photo, id);
			offerUndo(
				`Photo added to ${label}`,
				() => removePhotoFromKey(library, id, copyId),
				async () => undefined,
			);
			onAdded?.();
			await refreshLibraryQueries();
		});

	const addAsNewKey = (source: Photo) =>
		run(async () => {
			const draft = await beginCopy({ photos: [source] });
			router.push({ pathname: "/editor", params: { draft, from: "identify" } });
		});

	return { results, loadError, error, showOnline, confirm, addPhoto, addAsNewKey };
}
