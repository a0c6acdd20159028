import { rankDeeply } from "@/core/recognition/deep/rank-deeply";
import { decodeJpeg } from "@/core/recognition/image/pixels";
import { DUPLICATE_SCORE, rankKeys, scoreSignatures, SURE_SCORE } from "@/core/recognition/score";
import { jpegOf, NAMES, read, readAltered } from "./support";

const DIMPLE_KEYS = ["k094", "k096"];
/** One side of its blade is as bright as the table. */
const HARD_PHOTO = "k079-casual";
const cutKeys = (tier) =>
	NAMES.filter((name) => name.endsWith(tier) && !DIMPLE_KEYS.includes(name.slice(0, 4)) && name !== HARD_PHOTO);
let library;

beforeAll(async () => {
	library = [];
	for (const name of cutKeys("library")) library.push({ ...(await read(name)).signature, keyId: name.slice(0, 4) });
});

function expectSureOf(name, { signature }) {
	const sure = rankKeys(signature, library, SURE_SCORE).map((match) => match.keyId);
	expect(sure).toEqual([name.slice(0, 4)]);
}

test.each([...cutKeys("guided"), ...cutKeys("ring")])("%s is named, and no other key is", async (name) =>
	expectSureOf(name, await read(name)),
);

test.each(cutKeys("casual"))("%s ranks its key first", async (name) => {
	const [first, ...others] = rankKeys((await read(name)).signature, library);
	expect(first.keyId).toBe(name.slice(0, 4));
	expect(others.filter((match) => match.score >= SURE_SCORE)).toEqual([]);
});

test("no two keys pass for duplicates, not even two that differ at one cut", () => {
	for (const key of library)
		expect(library.filter((other) => scoreSignatures(key, other) >= DUPLICATE_SCORE)).toEqual([key]);
});

describe.each(["k002-guided", "k026-guided", "k090-guided"])("%s", (name) => {
	test.each([
		["in portrait", (image) => image.rotate(90)],
		["upside down", (image) => image.rotate(180)],
		["from its other face", (image) => image.flip()],
		["smaller and darker", (image) => image.resize(800).linear(0.6, 0)],
	])("is named %s", async (_, change) => expectSureOf(name, await readAltered(name, change)));
});

test("only a key whose outline shows no cuts is said to match by shape", async () => {
	const names = ["k094-library", "k096-guided", "k000-library", "k090-library"];
	const readings = await Promise.all(names.map(read));
	expect(readings.map((reading) => reading.shapeOnly)).toEqual([true, true, false, false]);
});

test("the deeper analysis names a hard photo's key, and no key for one that is not in the library", async () => {
	const sureAmong = async (keys) =>
		(await rankDeeply(decodeJpeg(jpegOf(HARD_PHOTO)), keys)).filter((match) => match.score >= SURE_SCORE);
	expect(await sureAmong(library)).toMatchObject([{ keyId: "k079" }]);
	expect(await sureAmong(library.filter((key) => key.keyId !== "k079"))).toEqual([]);
});
