import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StoreApi } from "zustand";
import { eraseEverything } from "@/core/library/erase-everything";
import type { Library } from "@/core/library/library";
import { ENTITLEMENT_ITEM } from "@/core/plans/plans";
import { clearCaches } from "@/device/caches";
import { closeCsvFile } from "./csv-import";
import { useOverruled } from "./backup-job";
import { useDrafts } from "./draft";
import { useFilter } from "./filter";
import { endAllJobs } from "./job";
import { useLastAdded } from "./last-added";
import { lock } from "./lock";
import { usePreferences } from "./preferences";
import { queryClient } from "./queries";
import { useUndo } from "./undo";

const reset = <State>(store: StoreApi<State>) => store.setState(store.getInitialState(), true);

/** Leaves a fresh install, but for the plan. The PIN goes last, so that it guards whatever a failure leaves. */
export async function deleteAllData(library: Library): Promise<void> {
	await endAllJobs();
	closeCsvFile();
	reset(useOverruled);
	reset(useDrafts);
	reset(useFilter);
	reset(useLastAdded);
	reset(useUndo);
	reset(usePreferences);
	await eraseEverything(library);

	for (const name of await AsyncStorage.getAllKeys())
		if (name !== ENTITLEMENT_ITEM) await AsyncStorage.removeItem(name);
	await clearCaches();
	// Library is still mounted underneath, with what it read before.
	await queryClient.resetQueries();
	await lock.discard();
}
