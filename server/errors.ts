import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { Refusal, STATUS_OF } from "./refusal";

/** An error's message may quote its input, so only its kind and its stack frames are fit for the log. */
export function traceOf({ name, stack = "" }: Error) {
	return { name, frames: stack.split("\n").filter((line) => /^ {4}at .+:\d+:\d+\)?$/.test(line)) };
}

export function replyToError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
	// A sender that is still uploading hears the reply only if the rest is taken off its hands.
	request.raw.unpipe().resume();

	if (error instanceof Refusal) {
		if (error.kind === "busy") reply.header("retry-after", 5);
		return reply.code(STATUS_OF[error.kind]).send({ error: error.kind, message: error.message });
	}
	if (error.statusCode && error.statusCode < 500) {
		return reply.code(error.statusCode).send({ error: "malformed", message: "The request could not be read." });
	}
	request.log.error(traceOf(error), "failed");
	return reply.code(500).send({ error: "failed", message: "The analysis failed." });
}
