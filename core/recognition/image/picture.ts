import type { Pixels } from "./pixels";

export interface Size {
	width: number;
	height: number;
}

/** Whole pixels, inside the picture. */
export interface Region extends Size {
	left: number;
	top: number;
}

/** An upright full-size shot, held by the platform outside JavaScript. */
export interface Picture extends Size {
	/** The region scaled to exactly `size`, averaged so that it does not alias. */
	pixels(region: Region, size: Size): Promise<Pixels>;
}
