import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StoreApi } from "zustand";
import { eraseEverything } from "@/core/library/erase-everything";
import type { Library } from "@/core/library/library";
import { ENTITLEMENT_ITEM } from "@/core/plans/plans";
import { clearCaches } from "@/device/caches";
import { closeCsvJob } from "./csv-import";
import { cancelBackupJob, useBackupJob } from "./backup-job";
import { useDrafts } from "./draft";
import { useFilter } from "./filter";
import { lock } from "./lock";
import { usePreferences } from "./preferences";
import { queryClient } from "./queries";
import { useUndo } from "./undo";

const reset = <State>(store: StoreApi<State>) => store.setState(store.getInitialState(), true);

/** Leaves only the plan and the preferences. The PIN goes last, so that it guards whatever a failure leaves. */
export async function deleteAllData(library: Library): Promise<void> {
	closeCsvJob();
	await cancelBackupJob();
	reset(useBackupJob);
	reset(useDrafts);
	reset(useFilter);
	reset(useUndo);
	await eraseEverything(library);

	const kept = [ENTITLEMENT_ITEM, usePreferences.persist.getOptions().name];
	for (const name of await AsyncStorage.getAllKeys()) if (!kept.includes(name)) await AsyncStorage.removeItem(name);
	await clearCaches();
	queryClient.removeQueries({ type: "inactive" });
	await lock.discard();
}
