import axios from "axios";
import { FINGERPRINT_VERSION } from "@/core/recognition/fingerprint";
import { ANALYSIS_TIMEOUT_MS, type AnalysisClient, replySchema } from "./contract";
import { endpointOf } from "./endpoint";

/** Makes a file that this platform's FormData can carry. */
export type FileMaker = (bytes: Uint8Array, name: string, type: string) => Blob;

const standardFile: FileMaker = (bytes, name, type) => new File([new Uint8Array(bytes)], name, { type });

/** Null when there is no address that is safe to send to. */
export function createHttpClient(address: unknown, makeFile = standardFile): AnalysisClient | null {
	const endpoint = endpointOf(address);
	if (!endpoint) return null;

	return {
		async analyze(jpeg, fingerprints, signal) {
			const form = new FormData();
			form.append("version", String(FINGERPRINT_VERSION));
			form.append("image", makeFile(jpeg, "key.jpg", "image/jpeg"));
			form.append("fingerprints", JSON.stringify(fingerprints));

			const { data } = await axios.post(endpoint, form, {
				signal,
				timeout: ANALYSIS_TIMEOUT_MS,
				// XMLHttpRequest always follows a redirect, which would hand the photo to another address.
				adapter: "fetch",
				fetchOptions: { redirect: "error" },
				withCredentials: false,
			});
			return replySchema.parse(data);
		},
	};
}
