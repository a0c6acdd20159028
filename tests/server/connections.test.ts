import { once } from "node:events";
import { connect, type Socket } from "node:net";
import { startServer } from "@/tools/node/server-process";
import { fingerprintsOf, photo, post, wireOf } from "./requests";

const HEALTH = "GET /health HTTP/1.1\r\nhost: keys\r\n\r\n";
let server;
let sockets: Socket[] = [];

beforeEach(async () => {
	server = await startServer({ WORKERS: "1", RATE_LIMIT: "0" });
});
afterEach(() => {
	for (const socket of sockets) socket.destroy();
	sockets = [];
	return server.stop();
});

function open() {
	const { hostname, port } = new URL(server.address);
	const socket = connect(Number(port), hostname).on("error", () => undefined);
	sockets.push(socket);
	return socket;
}

async function say(socket: Socket, text: string) {
	socket.write(text);
	return String(await once(socket, "data"));
}

/** A request that the server has taken, and whose body it now waits for. */
async function beginUpload({ headers, bytes }) {
	const socket = open();
	const lines = ["POST /analyze HTTP/1.1", "host: keys", "expect: 100-continue", `content-length: ${bytes.length}`];
	const head = [...lines, `content-type: ${headers["content-type"]}`, "\r\n"].join("\r\n");
	expect(await say(socket, head)).toContain("100 Continue");
	return socket;
}

const goodParts = async () => ({ image: photo("k000-guided"), fingerprints: await fingerprintsOf("k000") });

test("a stalled upload does not keep it from stopping", async () => {
	const wire = await wireOf({ image: photo("k000-guided") });
	(await beginUpload(wire)).write(wire.bytes.subarray(0, 500));
	expect(await server.stop()).toBe(0);
});

test("callers that hang up leave their places to those that stay", async () => {
	const parts = await goodParts();
	const wire = await wireOf(parts);
	const leavers = await Promise.all(Array.from({ length: 9 }, () => beginUpload(wire)));
	for (const socket of leavers) socket.write(wire.bytes);
	// One too many for the line, so the first reply says that it is full.
	await Promise.race(leavers.map((socket) => once(socket, "data")));
	await Promise.all(leavers.map((socket) => once(socket.resume().end(), "close")));

	const replies = await Promise.all([1, 2, 3].map(() => post(server, parts)));
	expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test("idle connections give way to new callers", async () => {
	for (let n = 0; n < 300; n++) {
		const socket = open();
		const dropped = new Promise((resolve) => socket.on("close", () => resolve("dropped")));
		expect(await Promise.race([say(socket, HEALTH), dropped])).toMatch(/200 OK[^]*keep-alive: timeout=5\r/i);
	}
});
