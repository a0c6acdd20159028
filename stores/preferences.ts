import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { SortOrder } from "@/core/library/browse";

const DEFAULTS = { lightScheme: false, onlineAnalysis: true, sort: "name" as SortOrder };

/** Settings that hold no secret. Change one with `usePreferences.setState`. */
export const usePreferences = create(
	persist(() => DEFAULTS, { name: "preferences", storage: createJSONStorage(() => AsyncStorage) }),
);
