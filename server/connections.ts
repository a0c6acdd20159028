import { setTimeout } from "node:timers/promises";
import type { FastifyInstance, FastifyReply } from "fastify";
import { ANALYSIS_TIMEOUT_MS } from "@/core/analysis/contract";

// With the limit on a request's size, this bounds the memory that uploads can take.
const MAX_CONNECTIONS = 256;
const IDLE_MS = 5000;

export const CONNECTION_TIMEOUTS = {
	requestTimeout: ANALYSIS_TIMEOUT_MS,
	keepAliveTimeout: IDLE_MS,
	http: { headersTimeout: IDLE_MS, connectionsCheckingInterval: 1000 },
};

/** Keeps idle connections from holding places, and stalled ones from holding up a shutdown. */
export function limitConnections(app: FastifyInstance) {
	const { server } = app;
	server.maxConnections = MAX_CONNECTIONS;
	server.on("connection", () =>
		server.getConnections((_, count) => {
			if (count >= MAX_CONNECTIONS) server.closeIdleConnections();
		}),
	);

	// A server that is closing no longer enforces its timeouts. By this time every app has given up.
	app.addHook("preClose", async () => {
		void setTimeout(ANALYSIS_TIMEOUT_MS, null, { ref: false }).then(() => server.closeAllConnections());
	});
	app.addHook("onResponse", async (request) => {
		if (!server.listening) request.socket.end();
	});
}

/** Aborts when nobody is left to hear the reply. */
export function hangUpOf(reply: FastifyReply): AbortSignal {
	const hangUp = new AbortController();
	reply.raw.once("close", () => hangUp.abort());
	return hangUp.signal;
}
