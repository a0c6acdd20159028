import { compareCuts } from "@/core/recognition/compare-cuts";
import { rankDeeply } from "@/core/recognition/deep/rank-deeply";
import { toFrame } from "@/core/recognition/math/geometry";
import { columnAt, frameOf } from "@/core/recognition/shape";
import { copiesAmong, verdictOf } from "@/core/recognition/verdict";
import { findIn } from "@/tests/support/photos";
import { openPicture } from "@/tools/node/picture";
import { altered, libraryOf, read } from "./support";

const shapeOf = async (name) => (await read(name)).shape;

/** The shape with a stretch of its cut edge changed. */
function withEdge(shape, part, from, to, change) {
	const values = shape.edges[0][part].map((value, column) =>
		column >= columnAt(from) && column <= columnAt(to) ? change(value) : value,
	);
	return { ...shape, edges: [{ ...shape.edges[0], [part]: values }, shape.edges[1]] };
}

test.each([0.3, 0.55, 0.8])(
	"a cut that is two steps deeper, %s of the way along, is marked on both blades",
	async (at) => {
		const saved = await shapeOf("k002-library");
		const stray = withEdge(await shapeOf("k002-guided"), "heights", at - 0.05, at + 0.05, (height) => height - 0.027);
		const { outcome, differences } = compareCuts(stray, saved);
		expect([outcome, differences.length]).toEqual(["different", 1]);
		expect(Math.abs(toFrame(frameOf(saved.pose), differences[0].onSaved).x - at)).toBeLessThan(0.06);
		expect(Math.abs(toFrame(frameOf(stray.pose), differences[0].onStray).x - at)).toBeLessThan(0.06);
	},
);

test("a slip that passes on a faint edge is a different cut on a plain one", async () => {
	const saved = withEdge(await shapeOf("k002-library"), "trust", 0, 1, () => 1);
	const slipped = withEdge(saved, "heights", 0.5, 0.6, (height) => height - 0.016);
	const outcomeAt = (trust) =>
		compareCuts(
			withEdge(slipped, "trust", 0, 1, () => trust),
			saved,
		).outcome;
	expect([1, 0.3].map(outcomeAt)).toEqual(["different", "same"]);
});

test("a lever key with a lower bit is marked on the bit alone", async () => {
	const saved = await shapeOf("k090-library");
	const stray = withEdge(saved, "heights", 0.5, 1, (height) => Math.min(height, 0.17));
	const places = compareCuts(stray, saved).differences.map(({ onSaved }) => toFrame(frameOf(saved.pose), onSaved).x);
	expect([1, 2]).toContain(places.length);
	expect(Math.min(...places)).toBeGreaterThan(0.6);
});

test.each([
	["k004-guided", "k005-library"],
	["k034-guided", "k035-library"],
	["k046-guided", "k047-library"],
	["k043-guided", "k024-library"],
	["k089-guided", "k090-library"],
])("%s is never named as %s, whatever it scores", async (stray, saved) => {
	expect(verdictOf(await shapeOf(stray), [{ score: 0.99, shape: await shapeOf(saved) }])).toBe("unsure");
});

test("a hidden cut withholds the name, and a hidden head does not", async () => {
	const [stray, shape] = await Promise.all(["k002-guided", "k002-library"].map(shapeOf));
	const verdictHiding = (from, to) =>
		verdictOf(
			withEdge(stray, "trust", from, to, () => 0),
			[{ score: 0.9, shape }],
		);
	expect([verdictHiding(0.5, 0.62), verdictHiding(-1.25, 0)]).toEqual(["unsure", "match"]);
});

test("the headline follows the scores and the shapes", async () => {
	const [stray, own, other, dimple] = await Promise.all(
		["k002-guided", "k002-library", "k000-library", "k094-library"].map(shapeOf),
	);
	const verdict = (...candidates) =>
		verdictOf(
			stray,
			candidates.map(([score, shape]) => ({ score, shape })),
		);
	expect(verdict()).toBe("none");
	expect(verdict([0.58, own], [0.57, own])).toBe("unsure");
	expect(verdict([0.9, null])).toBe("unsure");
	expect(verdict([0.9, own], [0.89, own])).toBe("match");
	expect(verdict([0.9, own], [0.89, null])).toBe("close");
	expect(verdict([0.9, own], [0.89, other])).toBe("match");
	expect(verdict([0.9, own], [0.8, own])).toBe("match");
	expect(verdictOf(dimple, [{ score: 0.9, shape: dimple }])).toBe("shape");
});

test("a stray that lies between two different keys is too close to call, and only true copies are named together", async () => {
	const stray = await shapeOf("k002-library");
	const [deeper, shallower] = [-0.012, 0.012].map((by) => ({
		score: 0.9,
		shape: withEdge(stray, "heights", 0.5, 0.6, (height) => height + by),
	}));
	expect([[deeper], [shallower], [deeper, shallower]].map((some) => verdictOf(stray, some))).toEqual([
		"match",
		"match",
		"close",
	]);
	const copy = { ...deeper, score: 0.82 };
	expect(copiesAmong([deeper, shallower, copy, { ...deeper, score: 0.7 }])).toEqual([copy]);
});

describe("the deeper analysis", () => {
	async function verdictOnline(picture, ...keyIds) {
		const { matches, shape } = await rankDeeply(picture, await libraryOf(...keyIds));
		const candidates = await Promise.all(
			matches.map(async (match) => ({ ...match, shape: await shapeOf(`${match.keyId}-library`) })),
		);
		return [verdictOf(shape, candidates), matches[0]?.keyId];
	}

	test("names a key in a hand, but not its twin in its place", async () => {
		expect(await verdictOnline((await findIn("k025-hand")).picture, "k024", "k025", "k026")).toEqual(["match", "k025"]);
		expect((await verdictOnline((await findIn("k004-guided")).picture, "k005"))[0]).not.toBe("match");
	});

	test("claims only the shape for a blurred dimple key", async () => {
		const blurred = await openPicture(await altered("k096-guided", (image) => image.blur(4)));
		expect(await verdictOnline(blurred, "k094")).toEqual(["shape", "k094"]);
	});

	test("names neither of two keys that could both be meant", async () => {
		const two = await altered("k002-library", (image) =>
			image.resize(680).extend({ bottom: 510, extendWith: "mirror" }),
		);
		expect(await verdictOnline(await openPicture(two), "k002")).toEqual(["none", undefined]);
	});
});
