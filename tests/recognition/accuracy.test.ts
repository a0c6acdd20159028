import { dirname } from "node:path";
import { matchKey } from "@/core/recognition/match-key";
import { SURE_SCORE } from "@/core/recognition/score";
import { fixturePath } from "@/tests/support/photos";
import { evaluate } from "@/tools/evaluation/evaluate";
import { summarise } from "@/tools/evaluation/outcomes";
import { findAltered, libraryOf } from "./support";

describe("the rendered set", () => {
	let saved, outcomes;
	beforeAll(async () => ({ saved, outcomes } = await evaluate(dirname(fixturePath("any")))));
	const figuresOf = (...tiers) => summarise(outcomes.filter(({ tier }) => tiers.includes(tier)));

	test("is saved whole, with no false duplicate", () =>
		expect(saved).toMatchObject({ refused: 0, falseDuplicates: 0 }));

	test("brings no wrong claim, with the right key saved or not", () =>
		expect(outcomes.filter(({ wrong }) => wrong)).toEqual([]));

	test("shows no key where there is none", () => expect(figuresOf("none")).toMatchObject({ photos: 6, refused: 6 }));

	test.each([[["guided", "ring"]], [["casual", "clutter", "hand"]], [["several", "bunch"]]])(
		"names the keys of %s",
		(tiers) => {
			const { first, sure } = figuresOf(...tiers);
			expect(first).toBeGreaterThanOrEqual(90);
			expect(sure).toBeGreaterThanOrEqual(80);
		},
	);
});

describe.each(["k002", "k026", "k090"])("%s", (keyId) => {
	test.each([
		["in portrait", (image) => image.rotate(90)],
		["from its other face", (image) => image.flip()],
		["smaller and darker", (image) => image.resize(800).linear(0.6, 0)],
		["from a slant", (image) => image.affine([1, 0.08, 0, 0.9], { background: "grey" })],
	])("is named %s", async (_, change) => {
		const [{ reading }] = await findAltered(`${keyId}-guided`, change);
		const library = await libraryOf("k000", "k001", "k002", "k024", "k026", "k089", "k090");
		expect(matchKey(reading, library, SURE_SCORE).map((match) => match.keyId)).toEqual([keyId]);
	});
});
