import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const DEFAULTS = { lightScheme: false, onlineAnalysis: true };

/** Settings that hold no secret. Change one with `usePreferences.setState`. */
export const usePreferences = create(
	persist(() => DEFAULTS, { name: "preferences", storage: createJSONStorage(() => AsyncStorage) }),
);
