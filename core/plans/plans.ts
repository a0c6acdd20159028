import { logged } from "@/core/error-log";
import type { KeyValueStore } from "@/core/ports";
import { createQueue } from "@/core/queue";
import type { BillingService } from "./billing";
import { type Entitlement, entitlementFrom, mayBuy, NO_PURCHASE, parseEntitlement, withPurchase } from "./entitlement";

export const ENTITLEMENT_ITEM = "entitlement";

interface PlansParts {
	billing: Omit<BillingService, "getProducts">;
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
			await storage.setItem(ENTITLEMENT_ITEM, JSON.stringify(current)).catch(logged("cache the plan"));
			return current;
		});

	const askQuietly = async () => entitlementFrom(current, await billing.getActiveEntitlements(), now());

	return {
		/** Reads the cache alone, so that starting never waits for the store. An unreadable cache is the free plan. */
		load: () =>
			inTurn(() =>
				storage
					.getItem(ENTITLEMENT_ITEM)
					.then((text) => (text === null ? NO_PURCHASE : parseEntitlement(text)))
					.catch(logged("read the plan", NO_PURCHASE))
					.then(adopt),
			),

		/** Notices refunds, lapses and completed payments. With nothing bought, the store is not contacted. */
		async refresh() {
			if (current.source === "none" && current.status !== "pending") return;
			await update(askQuietly).catch(logged("refresh the plan"));
		},

		/** After a reinstall the store may know of a plan that the cache does not. Then that is taken, and nothing sold. */
		buy: (productId: string) =>
			update(async () => {
				const known = await askQuietly();
				return mayBuy(known) ? withPurchase(known, await billing.purchase(productId), now()) : known;
			}),

		restore: () => update(async () => entitlementFrom(current, await billing.restore(), now())),
	};
}
