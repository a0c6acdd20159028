import { caseless } from "@/core/text";
import { distinctTagNames } from "./fields";
import type { Photo } from "./model";

/** A key, either checked or as it is being typed. */
interface Editable {
	label: string;
	code: string | null;
	quantity: number | string;
	tags: string[];
	notes: string | null;
	photos: Photo[];
	primaryPhotoId: string | null;
}

const sameTag = (a: string, b: string) => caseless(a) === caseless(b);

/** The names in `edited` that correct the capitals of a tag in `before`. */
export const respelledTags = (before: string[], edited: string[]) =>
	edited.filter((name) => !before.includes(name) && before.some((old) => sameTag(old, name)));

function carryTags(before: string[], edited: string[], now: string[]): string[] {
	const removed = before.filter((old) => !edited.some((name) => sameTag(old, name)));
	const typed = edited.filter((name) => !before.includes(name));
	const kept = now
		.filter((name) => !removed.some((old) => sameTag(old, name)))
		.map((name) => typed.find((other) => sameTag(other, name)) ?? name);
	return distinctTagNames([...kept, ...typed]);
}

/** Merging a duplicate adds lines to the notes, and those stay under whatever was typed. */
function carryNotes(before: string, edited: string, now: string): string {
	const added = before === "" || now.startsWith(`${before}\n`) ? now.slice(before.length).trim() : "";
	return edited.includes(added) ? edited : [edited, added].filter(Boolean).join("\n");
}

function carryPhotos(before: Photo[], edited: Photo[], now: Photo[]): Photo[] {
	const isIn = (photos: Photo[]) => (photo: Photo) => photos.some(({ id }) => id === photo.id);
	const kept = now.filter((photo) => isIn(edited)(photo) || !isIn(before)(photo));
	const added = edited.filter((photo) => !isIn(before)(photo) && !isIn(now)(photo));
	const photos = [...kept, ...added];
	const reordered = before.filter(isIn(edited)).some((photo, place) => photo.id !== edited[place].id);
	return reordered ? [...edited.filter(isIn(photos)), ...photos.filter((photo) => !isIn(edited)(photo))] : photos;
}

/** The key as it is `now`, with only the changes that someone made between `before` and `edited`. */
export function carryEdits<Key extends Editable>(before: Key, edited: Key, now: Key): Key {
	const carried = <Name extends keyof Editable>(name: Name) => (edited[name] === before[name] ? now : edited)[name];
	const bothNoted = edited.notes !== before.notes && now.notes !== before.notes;
	return {
		...edited,
		label: carried("label"),
		code: carried("code"),
		quantity: carried("quantity"),
		tags: carryTags(before.tags, edited.tags, now.tags),
		notes: bothNoted ? carryNotes(before.notes ?? "", edited.notes ?? "", now.notes ?? "") : carried("notes"),
		photos: carryPhotos(before.photos, edited.photos, now.photos),
		primaryPhotoId: carried("primaryPhotoId"),
	};
}
