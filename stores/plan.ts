import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { NO_PURCHASE } from "@/core/plans/entitlement";
import { createPlans } from "@/core/plans/plans";
import { billing } from "@/device/billing";
import { runErrand } from "@/device/errand";

export const useEntitlement = create(() => NO_PURCHASE);

export const plans = createPlans({
	// On Android the store's purchase and sign-in sheets send the app to the background.
	billing: {
		getActiveEntitlements: () => billing.getActiveEntitlements(),
		purchase: (productId) => runErrand(() => billing.purchase(productId)),
		restore: () => runErrand(() => billing.restore()),
	},
	storage: AsyncStorage,
	now: () => new Date(),
	onChange: useEntitlement.setState,
});
