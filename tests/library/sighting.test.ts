import { inReadingOrder, keyAt, refusalOf, showsSeveralKeys, withFinds } from "@/core/library/sighting";

/** A key whose blade is 100 pixels long and points right. */
const key = (x, y, reason) => ({
	pose: { shoulder: { x, y }, tip: { x: x + 100, y }, mirrored: false },
	reading: reason ? { ok: false, reason } : { ok: true },
});

test("a tap is on the nearest key, head or blade, and on none beside them", () => {
	const [upper, lower] = [key(100, 100), key(100, 160)];
	const at = (x, y) => keyAt([upper, lower], { x, y });
	expect([at(150, 125), at(150, 135), at(30, 90), at(230, 165)]).toEqual([upper, lower, upper, lower]);
	expect([at(150, 20), at(300, 100), keyAt([], { x: 0, y: 0 })]).toEqual([undefined, undefined, undefined]);
});

test("keys are numbered across a row, and down a column", () => {
	const row = [key(0, 30), key(200, 0), key(400, 20)];
	const column = [key(30, 0), key(0, 200), key(20, 400)];
	for (const keys of [row, column]) expect(inReadingOrder([keys[2], keys[0], keys[1]])).toEqual(keys);
});

test("a shot stands for its likeliest key unless another can be read", () => {
	const [good, covered] = [key(0, 0), key(0, 200, "covered")];
	expect([[], [good], [good, covered], [covered, good], [good, good]].map(showsSeveralKeys)).toEqual([
		false,
		false,
		false,
		true,
		true,
	]);
	expect([[], [covered]].map(refusalOf)).toEqual(["no-key", "covered"]);
});

test("a closer search adds new keys, mends unread ones, and never repeats or replaces one that was read", () => {
	const known = [key(0, 0), key(0, 200, "blurred")];
	const finds = [key(3, 2), key(2, 203), key(0, 400)];
	expect(withFinds(known, finds)).toEqual([known[0], finds[1], finds[2]]);
});
