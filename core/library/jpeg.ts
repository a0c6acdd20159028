export interface Jpeg {
	bytes: Uint8Array;
	width: number;
	height: number;
}
