import { extname, resolve } from "node:path";
import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";

/** Serves the exported web app. Its routes exist only in the browser, so each of them gets the one page. */
export async function serveWebApp(app: FastifyInstance, folder: string) {
	await app.register(staticFiles, { root: resolve(folder), serve: false });
	app.get<{ Params: { "*": string } }>("/*", (request, reply) => {
		const path = request.params["*"];
		return reply.sendFile(extname(path) ? path : "index.html");
	});
}
