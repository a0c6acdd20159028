import { copyPhoto, type KeyDraft } from "@/core/library/edit-keys";
import { formOf } from "@/core/library/key-form";
import type { Photo } from "@/core/library/model";
import { dropDraft, editDraft, putDraft, useDrafts } from "@/stores/draft";
import { useLibrary } from "./useLibrary";

export const editorOf = (draft: string) => ({ pathname: "/editor", params: { draft } }) as const;

/** The steps in a draft's life that also touch its photos' files. */
export function useDraftActions() {
	const library = useLibrary();
	const release = (photos: Photo[]) => library.photoFiles.release(photos.map((photo) => photo.path));

	/** Begins a new key, unless it has been begun. */
	function ensure(id: string, tags?: string[]) {
		if (!useDrafts.getState()[id]) putDraft({ ...formOf({ id, tags }), saved: null, edited: false });
	}

	/** Begins a new key from these fields and copies of these photos, and gives its id. */
	async function beginCopy(source: Partial<KeyDraft> & Pick<KeyDraft, "photos">, copiedFrom?: string) {
		const photos: Photo[] = [];
		try {
			for (const photo of source.photos) photos.push(await copyPhoto(library, photo));
		} catch (error) {
			await release(photos);
			throw error;
		}
		const primaryPhotoId = photos[source.photos.findIndex(({ id }) => id === source.primaryPhotoId)]?.id ?? null;
		const id = library.newId();
		putDraft({ ...formOf({ ...source, id, photos, primaryPhotoId }), saved: null, edited: true, copiedFrom });
		return id;
	}

	function addPhoto(id: string, photo: Photo) {
		ensure(id);
		editDraft(id, ({ photos }) => ({ photos: [...photos, photo] }));
	}

	function removePhoto(id: string, photo: Photo) {
		editDraft(id, ({ photos }) => ({ photos: photos.filter((other) => other.id !== photo.id) }));
		void release([photo]);
	}

	/** Forgets the draft, and any of its photos that were not saved. */
	function discard(id: string) {
		void release(useDrafts.getState()[id]?.photos ?? []);
		dropDraft(id);
	}

	return { ensure, beginCopy, addPhoto, removePhoto, discard };
}
