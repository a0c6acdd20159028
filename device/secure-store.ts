import * as SecureStore from "expo-secure-store";
import type { KeyValueStore } from "@/core/ports";

// Never copied to another phone, and readable when iOS starts the app ahead of time behind its own lock screen.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: KeyValueStore = {
	getItem: (name) => SecureStore.getItemAsync(name, OPTIONS),
	setItem: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
	removeItem: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
