import type { Signature } from "@/core/recognition/fingerprint";

// Every date is as Date.toISOString writes it, so that text order is time order.

export interface Key {
	id: string;
	label: string;
	code: string | null;
	quantity: number;
	tagIds: string[];
	notes: string | null;
	primaryPhotoId: string | null;
	createdAt: string;
	updatedAt: string;
}

export interface Photo {
	id: string;
	/** Relative to the file store. A photo file is never rewritten, and its name never comes from outside. */
	path: string;
	width: number;
	height: number;
	createdAt: string;
	/** Null with the current version: a picture that is not used for matching. */
	signature: Signature | null;
	/** The key's outline, pose and kind in this photo's pixels, as `encodeShape` writes them. It goes with `signature`. */
	shape: string | null;
	/** The method that last looked at this photo; anything but the current one is waiting to be remade. */
	signatureVersion: number | null;
}

export type Measurement = Pick<Photo, "signature" | "shape" | "signatureVersion">;

export interface Tag {
	id: string;
	name: string;
	color: string;
}

/** A key with its photos, in order. */
export interface KeyEntry extends Key {
	photos: Photo[];
}

export interface LibraryContents {
	keys: KeyEntry[];
	tags: Tag[];
}

/** What a list shows of a key. */
export interface KeyCard {
	id: string;
	label: string;
	code: string | null;
	quantity: number;
	photoPath: string | null;
}

/** An edit always moves a key's date forward, even under a clock that is behind. */
export function nextUpdatedAt(previous: string, now: Date): string {
	return new Date(Math.max(now.getTime(), Date.parse(previous) + 1)).toISOString();
}
