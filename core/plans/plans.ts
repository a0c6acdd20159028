import type { KeyValueStore } from "@/core/ports";
import { createQueue } from "@/core/queue";
import type { BillingService } from "./billing";
import { type Entitlement, entitlementFrom, entitlementRule, NO_PURCHASE, withPurchase } from "./entitlement";

export const ENTITLEMENT_ITEM = "entitlement";

interface PlansParts {
	billing: BillingService;
	storage: KeyValueStore;
	now(): Date;
	onChange(entitlement: Entitlement): void;
}

/** Keeps the cached entitlement in step with the store. When a call to the store fails, nothing changes. */
export function createPlans({ billing, storage, now, onChange }: PlansParts) {
	// In turn, so that a slow answer from before a purchase cannot undo it.
	const inTurn = createQueue();
	let current = NO_PURCHASE;

	function adopt(entitlement: Entitlement) {
		current = entitlement;
		onChange(entitlement);
	}

	const update = (ask: () => Promise<Entitlement>) =>
		inTurn(async () => {
			adopt(await ask());
			// What was paid for works even on a full disk; the store can restore it later.
			await storage.setItem(ENTITLEMENT_ITEM, JSON.stringify(current)).catch(() => undefined);
			return current;
		});

	return {
		/** Reads the cache alone, so that starting never waits for the store. An unreadable cache is the free plan. */
		load: () =>
			inTurn(() =>
				storage
					.getItem(ENTITLEMENT_ITEM)
					.then((text) => entitlementRule.parse(JSON.parse(text ?? "")))
					.catch(() => NO_PURCHASE)
					.then(adopt),
			),

		/** Notices refunds, lapses and completed payments. With nothing bought, the store is not contacted. */
		async refresh() {
			if (current.source === "none" && current.status !== "pending") return;
			await update(async () => entitlementFrom(current, await billing.getActiveEntitlements(), now())).catch(
				() => undefined,
			);
		},

		buy: (productId: string) => update(async () => withPurchase(current, await billing.purchase(productId), now())),

		restore: () => update(async () => entitlementFrom(current, await billing.restore(), now())),
	};
}
