let running = 0;

/** Wraps the app's own picker, share sheet or prompt, which sends it to the background without the user leaving. */
export async function runErrand<T>(errand: () => Promise<T>): Promise<T> {
	running++;
	try {
		return await errand();
	} finally {
		running--;
	}
}

export const isOnErrand = () => running > 0;
