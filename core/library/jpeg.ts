export interface Jpeg {
	bytes: Uint8Array;
	width: number;
	height: number;
}

export const MAX_SOURCE_MEGAPIXELS = 200;

/** Enough that compression does not move a cut's edge. */
export const PHOTO_QUALITY = 0.9;
