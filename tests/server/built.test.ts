import { mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "@/tests/support/library";
import { bundleServer } from "@/tools/node/bundle-server";
import { startServer } from "@/tools/node/server-process";
import { fingerprintsOf, photo, post, send } from "./requests";

// Node's permission model: the server may read its own folder and nothing else, and may write nowhere.
const PERMISSION = process.allowedNodeEnvironmentFlags.has("--permission")
	? "--permission"
	: "--experimental-permission";

const folder = scratchFolder();
const image = photo("k000-guided");
let server;

beforeAll(async () => {
	await bundleServer(folder);
	mkdirSync(join(folder, "web"));
	writeFileSync(join(folder, "web/index.html"), "<title>The app</title>");
	writeFileSync(join(folder, "web/sqlite.wasm"), "");
	const args = [PERMISSION, `--allow-fs-read=${folder}`, "--allow-worker", "--no-warnings", "index.js"];
	server = await startServer({ WORKERS: "1", TMPDIR: folder, HOME: folder }, { args, cwd: folder });
});
afterAll(() => server.stop());

test("the built server runs outside the checkout and serves the web app at each of its routes", async () => {
	const get = (path) => fetch(server.address + path);
	expect(await (await get("/")).text()).toContain("The app");
	expect(await (await get("/key/1234")).text()).toContain("The app");
	expect((await get("/sqlite.wasm")).headers.get("content-type")).toBe("application/wasm");
	expect((await get("/server.js")).status).toBe(404);
	expect([403, 404]).toContain((await get("/..%2Fserver.js")).status);
});

test("photos and fingerprints reach neither its disk nor its log", async () => {
	const filesBefore = readdirSync(folder, { recursive: true });
	const linesBefore = server.log.length;
	const [{ fingerprint }] = await fingerprintsOf("k000");
	const fingerprints = [{ keyId: "secret-id", fingerprint }];
	const text = JSON.stringify(fingerprints);

	const replies = [
		await post(server, { image, fingerprints }),
		await post(server, { image, fingerprints: text.replace(",", ",secret") }),
		await post(server, { image: Buffer.from("secret bytes"), fingerprints }),
		await post(server, { image, fingerprints, version: "secret" }),
		await post(server, { image, secret: text }),
		await send(server, text, { headers: { "content-type": "application/secret" } }),
	];
	await fetch(`${server.address}/secret.txt?secret`);
	await server.stop();

	expect(replies.map(({ status }) => status)).toEqual([200, 400, 400, 409, 400, 415]);
	expect(replies[0].body.results[0].keyId).toBe("secret-id");
	expect(JSON.stringify(replies.slice(1).map(({ body }) => body))).not.toContain("secret");
	expect(readdirSync(folder, { recursive: true })).toEqual(filesBefore);
	// The whole of what was logged, so that nothing else can be in it.
	const number = expect.any(Number);
	const line = { level: 30, time: number, reqId: expect.stringMatching(/^req-\w+$/), ms: number, msg: "analyze" };
	expect(server.log.slice(linesBefore).map((text) => JSON.parse(text))).toEqual(
		replies.map(({ status }) => ({ ...line, status })),
	);
});
