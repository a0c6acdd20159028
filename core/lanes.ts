const LANES = 8;

/**
 * Works through the items a few at a time, since in a browser each file call is a wait for another process. After a
 * failure no more are begun, and it is thrown once those under way have ended.
 */
export async function inLanes<Item>(items: Item[], work: (item: Item, index: number) => Promise<unknown>) {
	const failures: unknown[] = [];
	let next = 0;
	async function lane() {
		while (next < items.length && failures.length === 0) {
			const index = next++;
			await work(items[index], index).catch((error) => failures.push(error));
		}
	}
	await Promise.all(Array.from({ length: LANES }, lane));
	if (failures.length > 0) throw failures[0];
}
