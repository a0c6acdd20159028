import { availableParallelism } from "node:os";
import { z } from "zod";

const whole = z.coerce.number().int().min(0);

const schema = z.object({
	HOST: z.string().default("127.0.0.1"),
	PORT: whole.max(65535).default(8787),
	/** Analyses a minute from one address; 0 for no limit. */
	RATE_LIMIT: whole.default(60),
	WORKERS: whole.min(1).default(Math.min(availableParallelism(), 8)),
	/** Addresses or ranges, comma-separated, of the load balancers whose X-Forwarded-For is believed. */
	TRUST_PROXY: z.string().optional(),
	/** A folder that holds the exported web app, to serve beside the API. */
	WEB_APP: z.string().optional(),
});

export type Settings = z.infer<typeof schema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
	// An empty HOST would mean every interface, and an empty RATE_LIMIT no limit.
	const given = Object.entries(environment).filter(([, value]) => value?.trim());
	const { data, error } = schema.safeParse(Object.fromEntries(given));
	if (error) throw new Error(z.prettifyError(error));
	return data;
}
