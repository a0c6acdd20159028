import { useEffect, useRef, useState } from "react";
import { type DuplicateCandidate, findDuplicates } from "@/core/library/duplicates";
import { addPhotoToKey } from "@/core/library/edit-keys";
import type { KeyCard, Photo } from "@/core/library/model";
import type { MeasuredPhoto } from "@/core/library/new-photo";
import { useAction } from "./useAction";
import { useLibrary } from "./useLibrary";
import { useShooting } from "./useShooting";
import { goBack } from "./useSystemBack";

interface Review {
	shot: MeasuredPhoto;
	/** Other keys that the photo looks like. */
	lookAlikes: DuplicateCandidate[];
}

/** Takes a photo for each of these saved keys in turn, and goes back after the last. */
export function usePhotoRun(cards: KeyCard[]) {
	const library = useLibrary();
	const { run, clearError, busy, error } = useAction();
	const [{ place, review }, setStep] = useState<{ place: number; review?: Review }>({ place: 0 });
	const card = cards[place];

	// A shot is copied into its key, so its own file goes however its review ends.
	const staged = useRef<string[] | null>(null);
	useEffect(() => {
		const paths = (staged.current = []);
		return () => {
			staged.current = null;
			void library.photoFiles.release(paths);
		};
	}, [library]);

	function moveTo(next: number) {
		if (!staged.current) return;
		if (next === cards.length) return goBack();
		void library.photoFiles.release(staged.current.splice(0));
		clearError();
		setStep({ place: next });
	}

	const keep = (photo: Photo) => addPhotoToKey(library, card.id, photo).then(() => moveTo(place + 1));

	const shooting = useShooting(async (shot) => {
		const { photo, reading } = shot;
		if (!staged.current) return library.photoFiles.release([photo.path]);
		staged.current.push(photo.path);
		if (!reading.ok) return keep(photo);
		const lookAlikes = await findDuplicates(library, { id: card.id, code: null, photos: [photo] });
		// With its own place, should Skip have been tapped while the shutter worked.
		setStep({ place, review: { shot, lookAlikes } });
	});

	return {
		card,
		place,
		review,
		shooting,
		error,
		keep: (photo: Photo) => run(() => keep(photo)),
		retake: () => busy || moveTo(place),
		skip: () => busy || moveTo(place + 1),
	};
}
