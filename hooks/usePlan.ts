import { type Allowance, allowanceOf } from "@/core/plans/tiers";
import { useEntitlement } from "@/stores/plan";

/** What the user's plan allows. */
export const usePlan = (): Allowance => useEntitlement(({ tier }) => allowanceOf(tier));
