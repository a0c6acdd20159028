/** Seeded chance, so that every run draws the same pictures. */
export class Dice {
	private state: number;

	constructor(seed: number) {
		this.state = Math.imul(seed + 1, 0x9e3779b1) | 1;
		for (let warmUp = 0; warmUp < 8; warmUp++) this.between(0, 1);
	}

	between(least: number, most: number): number {
		this.state ^= this.state << 13;
		this.state ^= this.state >>> 17;
		this.state ^= this.state << 5;
		return least + ((most - least) * (this.state >>> 0)) / 2 ** 32;
	}

	/** As likely to double as to halve. */
	scale(least: number, most: number): number {
		return Math.exp(this.between(Math.log(least), Math.log(most)));
	}

	/** Bell-shaped about 0, with this standard deviation. */
	spread(deviation: number): number {
		return deviation * (this.between(-1, 1) + this.between(-1, 1) + this.between(-1, 1));
	}

	chance(odds: number): boolean {
		return this.between(0, 1) < odds;
	}

	whole(least: number, most: number): number {
		return Math.floor(this.between(least, most + 1));
	}
}
