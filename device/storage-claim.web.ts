import { Failure } from "@/core/failure";

// Long enough for the page before a reload to let go.
const WAIT_MS = 3000;

let held = false;

/** Makes this the one tab with the library, and asks the browser not to evict it. */
export async function claimStorage(): Promise<void> {
	if (held) return;
	await new Promise<void>((resolve, reject) => {
		const keepForever = () => new Promise(() => resolve());
		navigator.locks
			.request("library", { signal: AbortSignal.timeout(WAIT_MS) }, keepForever)
			.catch(() => reject(new Failure("library-busy", "The library is open in another tab. Close that tab first.")));
	});
	held = true;
	void navigator.storage.persist();
}
