import type { KeyValueStore } from "@/core/ports";

// A browser has no secure store: anyone with its developer tools can read or remove these.
const nameOf = (name: string) => `secure.${name}`;

export const secureStore: KeyValueStore = {
	getItem: async (name) => localStorage.getItem(nameOf(name)),
	setItem: async (name, value) => localStorage.setItem(nameOf(name), value),
	removeItem: async (name) => localStorage.removeItem(nameOf(name)),
};
