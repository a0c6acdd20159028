import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { NO_PURCHASE } from "@/core/plans/entitlement";
import { createPlans } from "@/core/plans/plans";
import { billing } from "@/device/billing";

export const useEntitlement = create(() => NO_PURCHASE);

export const plans = createPlans({
	billing,
	storage: AsyncStorage,
	now: () => new Date(),
	onChange: useEntitlement.setState,
});
