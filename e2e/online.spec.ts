import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import sharp from "sharp";
import { FINGERPRINT_VERSION } from "@/core/recognition/fingerprint";
import { encodeShape } from "@/core/recognition/shape";
import { readStoredKey } from "@/core/recognition/read-key";
import { fixtureJpeg } from "@/tests/support/photos";
import { openPicture } from "@/tools/node/picture";
import { button, choosePhoto, expectAccessible, heading, identify, matches, openApp, shown } from "./support/app";
import { buyPlus } from "./support/plans";
import { asShot, importKeys } from "./support/ready-library";
import { expect, test as base } from "./support/test";

const UNAVAILABLE = "Online analysis unavailable, showing on-device matches.";

const offer = (page) => page.getByRole("button", { name: /^Deeper analysis online/ });
const listed = (page) => matches(page).evaluateAll((lines) => lines.map((line) => line.ariaLabel));

const test = base.extend({
	// Takes the analysis server's place. `next()` resolves to a request as it came over the wire, for the test to answer.
	standIn: async ({ page }, provide) => {
		const server = createServer().listen(0, "127.0.0.1");
		await once(server, "listening");
		await page.route("**/analyze", (route) => route.continue({ url: `http://127.0.0.1:${server.address().port}/` }));
		async function next() {
			const [request, response] = await once(server, "request");
			const body = await buffer(request);
			const form = await new Response(body, {
				headers: { "content-type": request.headers["content-type"] },
			}).formData();
			const reply = (status, json) => response.writeHead(status).end(JSON.stringify(json));
			return { headers: request.headers, body, form, sent: JSON.parse(form.get("fingerprints")), reply };
		}
		await provide({ next });
		server.close().closeAllConnections();
	},
});

async function ask(page, standIn) {
	const [request] = await Promise.all([standIn.next(), offer(page).click()]);
	return request;
}

/** Ends on the results for a photo of the shed's key, which the phone lists but is not sure of. */
async function reachDoubt(page, { paid = true } = {}) {
	await (paid ? buyPlus(page) : openApp(page));
	const scores = { stray: "k000-guided", at: 0.67 };
	await importKeys(page, [
		{ label: "Shed padlock", code: "CODE-A12", tags: ["garden"], photo: "k000-library", scores },
		{ label: "Office door", notes: "Top drawer", photo: "k094-library" },
	]);
	// A large camera photo with EXIF, most of which is table.
	const margins = { left: 512, right: 512, top: 384, bottom: 384, extendWith: "copy" };
	const shot = sharp(fixtureJpeg("k000-guided")).resize(2048).extend(margins);
	await identify(page, await asShot(shot.withExif({ IFD0: { Artist: "Somebody" } })));
	const onDevice = await listed(page);
	expect(onDevice[0]).toMatch(/^Shed padlock, CODE-A12, [5-7]\d%$/);
	return onDevice;
}

test("acceptance check 5: offline, the online option is disabled and local results show", async ({ page, context }) => {
	const onDevice = await reachDoubt(page);
	await context.setOffline(true);
	await expect(offer(page)).toBeDisabled();
	await expect(offer(page)).toContainText("Needs internet");
	expect(await listed(page)).toEqual(onDevice);
	await expectAccessible(page);

	await context.setOffline(false);
	await expect(offer(page)).toBeEnabled();
	await expect(offer(page)).toContainText("Sends this photo");
});

test("acceptance check 6: a service that takes 20 s is given up after 15 s", async ({ page, standIn }) => {
	const onDevice = await reachDoubt(page);
	const asked = Date.now();
	const { sent, reply } = await ask(page, standIn);
	const lateReply = page.waitForTimeout(20_000).then(() => reply(200, { results: [{ ...sent[0], score: 0.99 }] }));
	await expect(shown(page, "Analysing online…")).toBeVisible();
	expect(await listed(page)).toEqual(onDevice);

	await expect(shown(page, UNAVAILABLE)).toBeVisible({ timeout: 30_000 });
	expect(Date.now() - asked).toBeGreaterThanOrEqual(15_000);
	await lateReply;
	await expectAccessible(page);
	await expect(shown(page, UNAVAILABLE)).toBeVisible();
	expect(await listed(page)).toEqual(onDevice);
});

test("the key's cut-out without EXIF and the fingerprints are sent, and only when asked", async ({ page, standIn }) => {
	const posts = [];
	page.on("request", (request) => request.method() !== "GET" && posts.push(request.url()));
	await reachDoubt(page);
	expect(posts).toEqual([]);
	const { headers, body, form, sent } = await ask(page, standIn);

	expect([...form.keys()].sort()).toEqual(["fingerprints", "image", "version"]);
	expect(form.get("version")).toBe(String(FINGERPRINT_VERSION));
	const { format, width, height, exif, xmp, iptc } = await sharp(await form.get("image").arrayBuffer()).metadata();
	expect({ format, edge: Math.max(width, height), exif, xmp, iptc }).toEqual({ format: "jpeg", edge: 1024 });
	const entry = { keyId: expect.stringMatching(/^key-\d$/), fingerprint: 256 };
	expect(sent.map((one) => ({ ...one, fingerprint: one.fingerprint.length }))).toEqual([entry, entry]);
	expect(new Set(sent.map(({ keyId }) => keyId)).size).toBe(2);
	expect(body.toString("latin1")).not.toMatch(/Shed padlock|CODE-A12|garden|Top drawer|Somebody|stray\.jpg/);
	expect(headers.cookie).toBeUndefined();
	expect(posts).toHaveLength(1);
});

test("after a failure or a cancel it can be asked again, and no match leaves the list up", async ({
	page,
	standIn,
}) => {
	const onDevice = await reachDoubt(page);
	(await ask(page, standIn)).reply(503, {});
	await expect(shown(page, UNAVAILABLE)).toBeVisible();

	const cancelled = await ask(page, standIn);
	await button(page, "Cancel").click();
	cancelled.reply(200, { results: [{ ...cancelled.sent[0], score: 0.99 }] });
	await expect(shown(page, UNAVAILABLE)).toHaveCount(0);

	(await ask(page, standIn)).reply(200, { results: [{ keyId: "unknown", score: 0.99 }] });
	await expect(shown(page, "Online analysis found no match.")).toBeVisible();
	expect(await listed(page)).toEqual(onDevice);
});

test("the real server's matches take the place of the phone's", async ({ page }) => {
	await reachDoubt(page);
	await offer(page).click();
	await expect(shown(page, "Showing online matches.")).toBeVisible();
	expect((await listed(page))[0]).toMatch(/^Shed padlock/);
});

test("online matches get the phone's checks, wording and comparison", async ({ page, standIn }) => {
	await reachDoubt(page);
	const { form, reply } = await ask(page, standIn);
	const { shape } = await readStoredKey(await openPicture(new Uint8Array(await form.get("image").arrayBuffer())));
	reply(200, { results: [{ keyId: "key-0", score: 0.95 }], shape: encodeShape(shape) });
	await expect(heading(page, "Match found")).toBeVisible();
	await expect(page.getByRole("img", { name: "The blade of Shed padlock" })).toBeVisible();
	await expect(offer(page)).toHaveCount(0);
});

test("a high score online never names a key whose outline shows no cuts", async ({ page, standIn }) => {
	await reachDoubt(page);
	(await ask(page, standIn)).reply(200, { results: [{ keyId: "key-1", score: 0.95 }] });
	await expect(matches(page)).toHaveAccessibleName("Office door, 95%");
	await expect(heading(page, "Same shape").or(heading(page, "No sure match"))).toBeVisible();
	await expect(page.getByRole("img", { name: "The blade of Office door" })).toBeVisible();
});

test("it is not offered for a key that is cut off", async ({ page }) => {
	await buyPlus(page);
	await importKeys(page, [{ label: "Shed padlock", photo: "k000-library" }]);
	await identify(
		page,
		await asShot(sharp(fixtureJpeg("k000-library")).extract({ left: 0, top: 0, width: 760, height: 768 })),
	);
	await expect(shown(page, /^Cut off/)).toBeVisible();
	await expect(offer(page)).toHaveCount(0);
});

test("of several keys, only the chosen one's cut-out is sent", async ({ page, standIn }) => {
	await buyPlus(page);
	await importKeys(page, [{ label: "Cellar", photo: "k090-library" }]);
	await button(page, "Identify").click();
	await choosePhoto(page, "group2-several");
	await button(page, "Key 1 in the photo").click();
	const { width, height } = await sharp(await (await ask(page, standIn)).form.get("image").arrayBuffer()).metadata();
	// All of the shot would be sent at 1024 by 768.
	expect(width * height).toBeLessThan(1024 * 768);
});

test("on the free plan the offer opens Plans", async ({ page }) => {
	await reachDoubt(page, { paid: false });
	await expect(offer(page)).toContainText("Needs Plus or Pro");
	await offer(page).click();
	await expect(heading(page, "Plans")).toBeVisible();
});
