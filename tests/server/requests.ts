import { findIn, fixtureJpeg } from "@/tests/support/photos";

export const photo = fixtureJpeg;

/** The fingerprints of some keys' library photos, as the API takes them. */
export const fingerprintsOf = (...keyIds) =>
	Promise.all(
		keyIds.map(async (keyId) => ({
			keyId,
			fingerprint: [...(await findIn(`${keyId}-library`)).key.reading.signature.fingerprint],
		})),
	);

/** Bytes go as files, text as it is, anything else as JSON; an undefined part is left out. */
export function formOf(parts) {
	const form = new FormData();
	for (const [name, value] of Object.entries(parts)) {
		if (value instanceof Uint8Array) form.append(name, new Blob([value]), name);
		else if (value !== undefined) form.append(name, typeof value === "string" ? value : JSON.stringify(value));
	}
	return form;
}

export async function send(server, body, options = {}) {
	const response = await fetch(`${server.address}/analyze`, { method: "POST", body, ...options });
	return { status: response.status, headers: response.headers, body: await response.json() };
}

export const post = (server, parts, options = {}) => send(server, formOf(parts), options);

/** A form as it goes over the wire. */
export async function wireOf(parts) {
	const encoded = new Response(formOf(parts));
	return {
		headers: { "content-type": encoded.headers.get("content-type") },
		bytes: Buffer.from(await encoded.arrayBuffer()),
	};
}
