import cors from "@fastify/cors";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import fastify, { LogController } from "fastify";
import { ANALYZE_PATH } from "@/core/analysis/contract";
import { FINGERPRINT_VERSION } from "@/core/recognition/fingerprint";
import { CONNECTION_TIMEOUTS, hangUpOf, limitConnections } from "./connections";
import { replyToError } from "./errors";
import { createPool } from "./pool";
import { Refusal } from "./refusal";
import type { Settings } from "./settings";
import { readUpload } from "./upload";
import { serveWebApp } from "./web-app";

export async function createApp({ WORKERS, RATE_LIMIT, TRUST_PROXY, WEB_APP }: Settings) {
	const app = fastify({
		logger: { base: undefined },
		// Fastify's own lines carry the URL and the caller's address.
		logController: new LogController({ disableRequestLogging: true }),
		trustProxy: TRUST_PROXY ?? false,
		...CONNECTION_TIMEOUTS,
	});
	limitConnections(app);
	app.removeAllContentTypeParsers();
	app.setErrorHandler(replyToError);
	app.setNotFoundHandler(() => {
		throw new Refusal("notFound", "There is nothing at this address.");
	});

	// There are no accounts or cookies for another site to borrow, so any page may call.
	await app.register(cors, { origin: "*" });
	await app.register(multipart);
	await app.register(rateLimit, {
		global: false,
		errorResponseBuilder: (_, { after }) => new Refusal("tooOften", `Too many requests. Try again in ${after}.`),
	});
	if (WEB_APP) await serveWebApp(app, WEB_APP);

	const pool = createPool(WORKERS);
	app.addHook("onClose", pool.close);

	app.get("/health", async () => ({ status: "ok", version: FINGERPRINT_VERSION }));
	app.post(ANALYZE_PATH, {
		config: { rateLimit: RATE_LIMIT > 0 && { max: RATE_LIMIT, timeWindow: "1 minute" } },
		async handler(request, reply) {
			reply.header("cache-control", "no-store");
			pool.refuseIfFull();
			const hungUp = hangUpOf(reply);
			return pool.analyze(await readUpload(request), hungUp);
		},
		async onResponse(request, reply) {
			request.log.info({ status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, "analyze");
		},
	});

	return app;
}
