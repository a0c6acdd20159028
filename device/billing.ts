import type { BillingService } from "@/core/plans/billing";
import { createTestStore, NO_STORE } from "@/core/plans/test-store";
import { secureStore } from "./secure-store";

export const isTestStore = __DEV__;

// To sell plans, put the stores' billing in place of NO_STORE: see docs/lock-and-plans.md.
export const billing: BillingService = isTestStore ? createTestStore(secureStore) : NO_STORE;
