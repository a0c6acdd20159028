/** Stands in for AsyncStorage or the secure store. Put a method's name in `broken` to make it fail. */
export function memoryStore() {
	const items = new Map();
	const broken = new Set();
	const method =
		(name, work) =>
		async (...values) => {
			if (broken.has(name)) throw new Error(`${name} failed`);
			return work(...values);
		};
	return {
		items,
		broken,
		getItem: method("getItem", (name) => items.get(name) ?? null),
		setItem: method("setItem", (name, value) => void items.set(name, value)),
		removeItem: method("removeItem", (name) => void items.delete(name)),
	};
}
