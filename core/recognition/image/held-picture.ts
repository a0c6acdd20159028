import type { Picture } from "./picture";
import type { Pixels } from "./pixels";

/** For each of `count` new pixels along a line, the first old one under it and the share that each such one has. */
function sharesOf(start: number, length: number, count: number) {
	const step = length / count;
	return Array.from({ length: count }, (_, n) => {
		const [from, to] = [n * step, Math.min(length, (n + 1) * step)];
		const first = Math.floor(from);
		const overlapOf = (at: number) => (Math.min(to, at + 1) - Math.max(from, at)) / step;
		return {
			first: start + first,
			shares: Array.from({ length: Math.ceil(to) - first }, (__, k) => overlapOf(first + k)),
		};
	});
}

/** A picture of pixels that are already decoded, for the server, whose build holds no native code. */
export const pictureOf = ({ width, height, data }: Pixels): Picture => ({
	width,
	height,
	async pixels(region, size) {
		const columns = sharesOf(region.left, region.width, size.width);
		const scaled = new Uint8Array(4 * size.width * size.height).fill(255);
		let to = 0;
		for (const row of sharesOf(region.top, region.height, size.height)) {
			for (const column of columns) {
				let [red, green, blue] = [0.5, 0.5, 0.5];
				for (let y = 0; y < row.shares.length; y++) {
					for (let x = 0, at = 4 * ((row.first + y) * width + column.first); x < column.shares.length; x++, at += 4) {
						const share = row.shares[y] * column.shares[x];
						red += share * data[at];
						green += share * data[at + 1];
						blue += share * data[at + 2];
					}
				}
				scaled[to] = red;
				scaled[to + 1] = green;
				scaled[to + 2] = blue;
				to += 4;
			}
		}
		return { width: size.width, height: size.height, data: scaled };
	},
});
