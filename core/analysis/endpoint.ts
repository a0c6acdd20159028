import { ANALYZE_PATH } from "./contract";

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Where to post, given a server's address. Null unless nobody on the way could read it: https, or http to loopback. */
export function endpointOf(address: unknown): string | null {
	if (typeof address !== "string" || !URL.canParse(address)) return null;
	const { protocol, hostname, origin, pathname } = new URL(address);
	if (protocol !== "https:" && !(protocol === "http:" && LOOPBACK.test(hostname))) return null;
	const path = pathname.replace(/\/+$/, "");
	return origin + (path.endsWith(ANALYZE_PATH) ? path : path + ANALYZE_PATH);
}
