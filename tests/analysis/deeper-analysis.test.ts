import { chooseFingerprints } from "@/core/analysis/choose-fingerprints";
import { MAX_FINGERPRINTS } from "@/core/analysis/contract";
import { analyzeOnline, couldHelp } from "@/core/analysis/deeper-analysis";
import { hashOf } from "@/core/recognition/fingerprint";
import { decodeShape } from "@/core/recognition/shape";
import { findIn, sampleShape } from "@/tests/support/photos";
import { createScriptedClient } from "./scripted-client";

const UNAVAILABLE = "Online analysis unavailable, showing on-device matches.";

function signatureOf(keyId, seed) {
	const fingerprint = Float32Array.from({ length: 256 }, (_, n) => Math.sin((seed + 1) * (n + 1) ** 1.5) / 11);
	return { keyId, photoId: `photo ${seed}`, fingerprint, hash64: hashOf(fingerprint) };
}

const photo = { photo: { path: "photos/query.jpg" }, reading: { ok: false, reason: "blurred" } };
const libraryOf = (signatures) => ({
	files: { read: async () => Uint8Array.of(1) },
	signatures: async () => signatures,
});
const library = libraryOf([signatureOf("a", 0), signatureOf("b", 1), signatureOf("c", 2)]);

afterEach(() => jest.useRealTimers());

test("it is offered under 0.80, and not for cuts that the photo does not hold", () => {
	const offeredAt = (matches) => couldHelp({ ok: true }, matches);
	expect([[], [{ score: 0.799 }], [{ score: 0.8 }]].map(offeredAt)).toEqual([true, true, false]);
	const reasons = ["no-key", "cut-off", "covered", "too-small", "blurred", "low-contrast"];
	expect(reasons.filter((reason) => couldHelp({ ok: false, reason }, []))).toEqual([
		"no-key",
		"blurred",
		"low-contrast",
	]);
});

test("the server's shape is taken only if it is valid, and a stray's own copy is not sent", async () => {
	const shape = await sampleShape();
	const shapeOf = async (script) => (await analyzeOnline(library, createScriptedClient(script), photo)).shape;
	expect(await shapeOf({ shape })).toEqual(decodeShape(shape));
	expect(await shapeOf({ shape: "[]" })).toBeNull();

	const client = createScriptedClient({});
	await analyzeOnline(library, client, photo, { exceptPhotoId: "photo 1" });
	expect(client.requests[0].fingerprints.map(({ keyId }) => keyId)).toEqual(["a", "c"]);
});

test("a reply is sorted, and loses unknown keys, repeats and scores under 0.55", async () => {
	const results = [
		{ keyId: "a", score: 0.55 },
		{ keyId: "b", score: 0.7 },
		{ keyId: "stranger", score: 0.99 },
		{ keyId: "b", score: 0.9 },
		{ keyId: "c", score: 0.549 },
	];
	const { matches } = await analyzeOnline(library, createScriptedClient({ results }), photo);
	expect(matches).toEqual([results[3], results[0]]);
});

test("a key deleted while the server worked is left out", async () => {
	jest.useFakeTimers();
	const signatures = [signatureOf("a", 0)];
	const client = createScriptedClient({ results: [{ keyId: "a", score: 0.9 }], delayMs: 1000 });
	const matches = analyzeOnline(libraryOf(signatures), client, photo);
	await jest.advanceTimersByTimeAsync(500);
	signatures.pop();
	await jest.advanceTimersByTimeAsync(500);
	expect((await matches).matches).toEqual([]);
});

test("a failing service gives the fallback message", async () => {
	await expect(analyzeOnline(library, createScriptedClient({ fails: true }), photo)).rejects.toThrow(UNAVAILABLE);
});

test("a service that takes 20 s is given up at 15 s exactly, and told so", async () => {
	jest.useFakeTimers();
	const client = createScriptedClient({ results: [{ keyId: "a", score: 0.9 }], delayMs: 20_000 });
	const settled = jest.fn();
	analyzeOnline(library, client, photo).then(settled, settled);
	await jest.advanceTimersByTimeAsync(14_999);
	expect(settled).not.toHaveBeenCalled();
	await jest.advanceTimersByTimeAsync(1);
	expect(settled).toHaveBeenCalledWith(expect.objectContaining({ kind: "unavailable", message: UNAVAILABLE }));
	expect(client.requests[0].signal.aborted).toBe(true);
});

test("cancelling ends the wait at once", async () => {
	jest.useFakeTimers();
	const cancel = new AbortController();
	const matches = analyzeOnline(library, createScriptedClient({ delayMs: 5000 }), photo, { cancel: cancel.signal });
	cancel.abort();
	await expect(matches).rejects.toMatchObject({ kind: "cancelled" });
});

describe("a library past the server's limit", () => {
	const signatures = Array.from({ length: MAX_FINGERPRINTS + 500 }, (_, n) => signatureOf(`key ${n >> 1}`, n));

	test("sends the photos most like the query", async () => {
		const { reading } = (await findIn("k000-library")).key;
		const last = { ...reading.signature, keyId: "the same" };
		const sent = chooseFingerprints([...signatures, last], reading);
		expect(sent).toHaveLength(MAX_FINGERPRINTS);
		expect(sent[0]).toEqual({
			keyId: last.keyId,
			fingerprint: [...last.fingerprint].map((value) => expect.closeTo(value, 4)),
		});
	});

	test("covers every key first when the phone could not measure the query", () => {
		const sent = chooseFingerprints(signatures, null);
		expect(sent).toHaveLength(MAX_FINGERPRINTS);
		expect(new Set(sent.map(({ keyId }) => keyId)).size).toBe(signatures.length / 2);
	});
});
