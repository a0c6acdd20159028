import { connect } from "node:net";
import * as fc from "fast-check";
import sharp from "sharp";
import { MAX_FINGERPRINTS } from "@/core/analysis/contract";
import { createHttpClient } from "@/core/analysis/http-client";
import { FINGERPRINT_VERSION } from "@/core/recognition/fingerprint";
import { MATCH_SCORE, SURE_SCORE } from "@/core/recognition/score";
import { startServer } from "@/tools/node/server-process";
import { fingerprintsOf, formOf, photo, post, send, wireOf } from "./requests";

const image = photo("k000-guided");
const plain = (width, height) => sharp({ create: { width, height, channels: 3, background: "grey" } });
let server, fingerprints;

beforeAll(async () => {
	server = await startServer({ RATE_LIMIT: "0", WORKERS: "1" });
	fingerprints = await fingerprintsOf("k024", "k002", "k000", "k048");
});
afterAll(() => server.stop());

describe("a good request", () => {
	test("from the app's client names the key, on the phone's scale, best first", async () => {
		const { results } = await createHttpClient(server.address).analyze(image, fingerprints);
		expect(results[0].keyId).toBe("k000");
		expect(results[0].score).toBeGreaterThanOrEqual(SURE_SCORE);
		const scores = results.map(({ score }) => score);
		expect(scores).toEqual([...scores].sort((a, b) => b - a));
		expect(Math.min(...scores)).toBeGreaterThanOrEqual(MATCH_SCORE);
	});

	test("lists a key with several photos once, at its best, and needs no version", async () => {
		const asOneKey = fingerprints.map((entry) => ({ ...entry, keyId: "__proto__" }));
		const [best] = (await post(server, { image, fingerprints })).body.results;
		const { body } = await post(server, { image, fingerprints: asOneKey });
		expect(body.results).toEqual([{ keyId: "__proto__", score: expect.closeTo(best.score, 1) }]);
	});

	test("may send its fingerprints as a JSON file", async () => {
		const form = formOf({ image });
		form.append("fingerprints", new Blob([JSON.stringify(fingerprints)], { type: "application/json" }));
		expect((await send(server, form)).body.results[0].keyId).toBe("k000");
	});

	test("may hold the most fingerprints allowed, at full precision", async () => {
		const many = Array.from({ length: MAX_FINGERPRINTS }, (_, n) => fingerprints[n % fingerprints.length]);
		expect((await post(server, { image, fingerprints: many })).body.results[0].keyId).toBe("k000");
	});

	test.each([
		["no key in the photo", async () => ({ image: photo("none-327") })],
		["an empty library", async () => ({ fingerprints: [] })],
		["a fingerprint of zeros", async () => ({ fingerprints: [{ keyId: "a", fingerprint: Array(256).fill(0) }] })],
		["a single pixel", async () => ({ image: await plain(1, 1).jpeg().toBuffer() })],
		["a sliver", async () => ({ image: await plain(20_000, 2).jpeg().toBuffer() })],
		[
			"a grey progressive JPEG",
			async () => ({ image: await plain(64, 900).toColourspace("b-w").jpeg({ progressive: true }).toBuffer() }),
		],
	])("with %s gets an empty list", async (_, change) => {
		expect(await post(server, { image, fingerprints, ...(await change()) })).toMatchObject({
			status: 200,
			body: { results: [] },
		});
	});
});

describe("a bad request", () => {
	const entry = (fields) => ({ fingerprints: [{ ...fingerprints[0], ...fields }] });

	test.each([
		["another version", 409, /version/, () => ({ version: FINGERPRINT_VERSION + 1 })],
		["no image", 400, /one image/, () => ({ image: undefined })],
		["no fingerprints", 400, /one fingerprints/, () => ({ fingerprints: undefined })],
		["an unknown part", 400, /one image/, () => ({ label: "Shed" })],
		["an empty image", 400, /JPEG/, () => ({ image: new Uint8Array() })],
		["a PNG", 400, /JPEG/, async () => ({ image: await plain(8, 8).png().toBuffer() })],
		["half a JPEG", 400, /JPEG/, () => ({ image: image.subarray(0, image.length / 2) })],
		["broken JSON", 400, /not JSON/, () => ({ fingerprints: "[{" })],
		["JSON that is no list", 400, /not a list/, () => ({ fingerprints: null })],
		["a short fingerprint", 400, /Entry 0/, () => entry({ fingerprint: [1, 2] })],
		["text for numbers", 400, /Entry 0/, () => entry({ fingerprint: Array(256).fill("1") })],
		["numbers past float32", 400, /Entry 0/, () => entry({ fingerprint: Array(256).fill(1e300) })],
		["no key id", 400, /Entry 0/, () => entry({ keyId: undefined })],
		["too many fingerprints", 413, /2000/, () => ({ fingerprints: Array(MAX_FINGERPRINTS + 1).fill(0) })],
		["too many pixels", 413, /pixels/, async () => ({ image: await plain(4000, 3000).jpeg().toBuffer() })],
		["too large an image", 413, /image part/, () => ({ image: new Uint8Array(3e6) })],
		["too large a body", 413, /request is over/, () => ({ image: new Uint8Array(20e6) })],
	])("with %s is a %i that says why", async (_, status, why, change) => {
		const reply = await post(server, { image, fingerprints, ...(await change()) });
		expect(reply).toMatchObject({ status, body: { message: expect.stringMatching(why) } });
	});

	test("with two images is a 400", async () => {
		const form = formOf({ image, fingerprints });
		form.append("image", new Blob([image]));
		expect((await send(server, form)).status).toBe(400);
	});

	test.each([
		["application/json", "{}", 415],
		["text/plain", "hello", 415],
		["multipart/form-data", "no boundary", 400],
		["multipart/form-data; boundary=x", "", 400],
		["multipart/form-data; boundary=x", "--x\r\nnonsense", 400],
	])("of type %s with the body %j is a %i", async (type, body, status) => {
		expect((await send(server, body, { headers: { "content-type": type } })).status).toBe(status);
	});

	test("that gives no length is still held to the limits", async () => {
		const { headers, bytes } = await wireOf({ image: new Uint8Array(20e6), fingerprints });
		expect((await send(server, new Blob([bytes]).stream(), { headers, duplex: "half" })).status).toBe(413);
	});

	test("that is dropped halfway costs no place in the queue", async () => {
		const { headers, bytes } = await wireOf({ image, fingerprints });
		const { port, hostname } = new URL(server.address);
		const head = `POST /analyze HTTP/1.1\r\nhost: x\r\ncontent-type: ${headers["content-type"]}\r\ncontent-length: ${bytes.length}\r\n\r\n`;
		for (let n = 0; n < 20; n++) {
			const socket = connect(Number(port), hostname);
			await new Promise((sent) => socket.write(Buffer.concat([Buffer.from(head), bytes.subarray(0, 5000)]), sent));
			socket.destroy();
		}
		expect((await post(server, { image, fingerprints })).status).toBe(200);
	});

	test("never gets a 500 or stops the server, wherever it is damaged", async () => {
		const small = await sharp(image).resize(96).jpeg().toBuffer();
		const { headers, bytes } = await wireOf({
			version: FINGERPRINT_VERSION,
			image: small,
			fingerprints: [{ keyId: "a", fingerprint: Array(256).fill(1) }],
		});
		const place = fc.integer({ min: 0, max: bytes.length - 1 });
		const damage = fc.array(fc.tuple(fc.noBias(place), fc.nat(255)), { minLength: 1, maxLength: 6 });
		await fc.assert(
			fc.asyncProperty(damage, fc.option(place, { freq: 2 }), async (changes, cutAt) => {
				const damaged = Buffer.from(bytes);
				for (const [at, value] of changes) damaged[at] = value;
				const { status } = await send(server, damaged.subarray(0, cutAt ?? undefined), { headers });
				expect([200, 400, 409, 413]).toContain(status);
			}),
			{ seed: 5, numRuns: 150 },
		);
		expect(await (await fetch(`${server.address}/health`)).json()).toEqual({
			status: "ok",
			version: FINGERPRINT_VERSION,
		});
	});
});
