import { readSettings } from "@/server/settings";
import { startServer } from "@/tools/node/server-process";
import { fingerprintsOf, photo, post } from "./requests";

const image = photo("k000-guided");
let server;
afterEach(() => server?.stop());

const statusesOf = async (count, request) => {
	const statuses = [];
	for (let n = 0; n < count; n++) statuses.push((await request(n)).status);
	return statuses;
};

test("it keeps to this machine and limits the rate unless told otherwise", () => {
	expect(readSettings({ HOST: "", RATE_LIMIT: " " })).toMatchObject({ HOST: "127.0.0.1", RATE_LIMIT: 60 });
});

test("a bad setting stops it at once, by name", async () => {
	await expect(startServer({ RATE_LIMIT: "lots" })).rejects.toThrow(/could not start[^]*RATE_LIMIT/);
});

test("a port that is taken stops it with the reason", async () => {
	server = await startServer({ WORKERS: "1" });
	await expect(startServer({ WORKERS: "1", PORT: new URL(server.address).port })).rejects.toThrow(/EADDRINUSE/);
});

test("past RATE_LIMIT a caller gets a 429 whoever it claims to be, and health still answers", async () => {
	server = await startServer({ WORKERS: "1", RATE_LIMIT: "2" });
	const claiming = (n) => post(server, {}, { headers: { "x-forwarded-for": `192.0.2.${n}` } });
	expect(await statusesOf(3, claiming)).toEqual([400, 400, 429]);
	const { body, headers } = await post(server, { image });
	expect(body.message).toMatch(/Too many requests/);
	expect(Number(headers.get("retry-after"))).toBeGreaterThan(0);
	expect(await statusesOf(3, () => fetch(`${server.address}/health`))).toEqual([200, 200, 200]);
});

test("behind a trusted load balancer each caller has a limit of its own", async () => {
	server = await startServer({ WORKERS: "1", RATE_LIMIT: "1", TRUST_PROXY: "127.0.0.1" });
	const forwarded = (n) => post(server, {}, { headers: { "x-forwarded-for": `192.0.2.${n % 2}` } });
	expect(await statusesOf(4, forwarded)).toEqual([400, 400, 429, 429]);
});

test("more than the queue holds gets a 503, and then it serves again", async () => {
	server = await startServer({ WORKERS: "1", RATE_LIMIT: "0" });
	const request = { image, fingerprints: await fingerprintsOf("k000") };
	const replies = await Promise.all(Array.from({ length: 30 }, () => post(server, request)));
	expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 503]));
	expect(replies.find(({ status }) => status === 503).headers.get("retry-after")).toBe("5");
	expect((await post(server, request)).body.results[0].keyId).toBe("k000");
});

test("told to stop, it answers what it has taken and exits cleanly", async () => {
	server = await startServer({ WORKERS: "1" });
	const request = { image, fingerprints: await fingerprintsOf("k000") };
	const replies = [post(server, request), post(server, request), post(server, request)];
	await Promise.race(replies);
	expect(await server.stop()).toBe(0);
	expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([200, 200, 200]);
});
