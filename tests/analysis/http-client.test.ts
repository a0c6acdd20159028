import { once } from "node:events";
import { createServer } from "node:http";
import { createHttpClient } from "@/core/analysis/http-client";

const jpeg = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
let server, client, answer, paths;

beforeEach(async () => {
	paths = [];
	server = createServer((request, response) => {
		paths.push(request.url);
		request.resume().on("end", () => answer(response));
	}).listen(0, "127.0.0.1");
	await once(server, "listening");
	client = createHttpClient(`http://127.0.0.1:${server.address().port}`);
});
afterEach(() => server.close().closeAllConnections());

test("a good reply comes back", async () => {
	answer = (response) => response.end('{"results":[{"keyId":"a","score":0.9}]}');
	expect(await client.analyze(jpeg, [])).toEqual({ results: [{ keyId: "a", score: 0.9 }] });
});

test.each([
	[409, '{"results":[]}'],
	[503, '{"results":[]}'],
	[204, ""],
	[200, "<html>Sign in to this Wi-Fi</html>"],
	[200, '{"results":null}'],
	[200, '{"results":[{"keyId":"a","score":"0.9"}]}'],
	[200, '{"results":[{"keyId":"a","score":90}]}'],
])("a %i with the body %j is a failure", async (status, body) => {
	answer = (response) => response.writeHead(status).end(body);
	await expect(client.analyze(jpeg, [])).rejects.toBeDefined();
	expect(paths).toEqual(["/analyze"]);
});

test("a redirect is not followed", async () => {
	answer = (response) => response.writeHead(307, { location: "/elsewhere" }).end();
	await expect(client.analyze(jpeg, [])).rejects.toBeDefined();
	expect(paths).toEqual(["/analyze"]);
});

test("a connection that drops is a failure", async () => {
	answer = (response) => response.destroy();
	await expect(client.analyze(jpeg, [])).rejects.toMatchObject({ code: "ERR_NETWORK" });
});

test("cancelling closes the connection", async () => {
	const cancel = new AbortController();
	let closed;
	answer = (response) => {
		closed = once(response, "close");
		cancel.abort();
	};
	await expect(client.analyze(jpeg, [], cancel.signal)).rejects.toMatchObject({ code: "ERR_CANCELED" });
	await closed;
});
