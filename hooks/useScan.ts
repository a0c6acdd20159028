import { router } from "expo-router";
import { useState } from "react";
import { findKey, withCards } from "@/core/library/browse";
import { addPhotoToKey } from "@/core/library/edit-keys";
import { LIMITS } from "@/core/library/fields";
import { closestPhoto, identify, MOST_RESULTS, recordChoice, recordOnlineResults } from "@/core/library/identify";
import type { Photo } from "@/core/library/model";
import type { Match } from "@/core/recognition/score";
import { useAction } from "./useAction";
import { editorOf, useDraftActions } from "./useDraftActions";
import { useLibrary, useLibraryQuery } from "./useLibrary";
import { useReading } from "./useReading";

export type Scan = ReturnType<typeof useScan>;

/** The matches for an unknown key's photo, and what can be done with them. */
export function useScan(photo: Photo) {
	const library = useLibrary();
	const { beginCopy } = useDraftActions();
	const { run, runAlways, error } = useAction();
	const [online, setOnline] = useState<Match[] | null>(null);
	const [choice, setChoice] = useState<{ keyId: string; photo: "offered" | "no-room" | "added" } | null>(null);

	const matches = useLibraryQuery(
		["matches", photo.id, online],
		async () => {
			const onDevice = await identify(library, photo);
			return { onDevice, shown: await withCards(library, online ?? onDevice) };
		},
		{ keepShown: true },
	);

	function showOnline(found: Match[]) {
		const best = found.slice(0, MOST_RESULTS);
		setOnline(best);
		void runAlways(() => recordOnlineResults(library, photo.id, best));
	}

	const confirm = (keyId: string) =>
		run(async () => {
			await recordChoice(library, photo.id, keyId);
			const key = await findKey(library, keyId);
			setChoice({ keyId, photo: key && key.photos.length < LIMITS.photos ? "offered" : "no-room" });
		});

	const addPhoto = (keyId: string) =>
		run(async () => {
			await addPhotoToKey(library, keyId, photo);
			setChoice({ keyId, photo: "added" });
		});

	const addAsNewKey = () => run(async () => router.replace(editorOf(await beginCopy({ photos: [photo] }))));

	return { matches: matches.data, loadError: matches.error, choice, error, showOnline, confirm, addPhoto, addAsNewKey };
}

/** The photo of a saved key to set beside the unknown one, once it has been measured. */
export function useCounterpart({ id, signature }: Photo, keyId: string | undefined) {
	const { data: photo } = useLibraryQuery(["closest", id, keyId], async (library) =>
		signature && keyId ? closestPhoto(library, keyId, signature) : null,
	);
	const reading = useReading(photo?.path);
	return photo && reading ? { photo, reading } : undefined;
}
