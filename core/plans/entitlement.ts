import * as z from "zod/mini";
import type { Purchase } from "./billing";
import { PRODUCT_TIERS, type Tier, TIERS } from "./tiers";

const entitlementRule = z.object({
	/** The tier in force: a pending purchase has not raised it, and a revoked one has lowered it. */
	tier: z.enum(TIERS),
	source: z.enum(["none", "one_time", "legacy_subscription"]),
	/** While the status is pending, the purchase that is awaited. */
	purchaseId: z.nullable(z.string()),
	validatedAt: z.string(),
	status: z.enum(["active", "pending", "revoked"]),
	legacySubscription: z.enum(["none", "active", "ended"]),
	/** The best tier that was bought outright. A legacy subscription may put a higher one in force. */
	bought: z.enum(TIERS),
});

export type Entitlement = z.infer<typeof entitlementRule>;

export const NO_PURCHASE: Entitlement = {
	tier: "free",
	source: "none",
	purchaseId: null,
	validatedAt: new Date(0).toISOString(),
	status: "active",
	legacySubscription: "none",
	bought: "free",
};

export function parseEntitlement(text: string): Entitlement {
	const stored = JSON.parse(text);
	// Version 1.0 stored no `bought`.
	return entitlementRule.parse({ bought: stored.source === "one_time" ? stored.tier : "free", ...stored });
}

const tierOf = (purchase: Purchase) => PRODUCT_TIERS[purchase.productId] ?? "free";
const rankOf = (tier: Tier) => TIERS.indexOf(tier);
const isSubscription = (purchase: Purchase) => purchase.type === "subscription";

/** The higher tier first; between equals, the one that cannot lapse. */
const bestFirst = (a: Purchase, b: Purchase) =>
	rankOf(tierOf(b)) - rankOf(tierOf(a)) || Number(isSubscription(a)) - Number(isSubscription(b));

function legacyStatus(before: Entitlement, subscriptions: Purchase[]): Entitlement["legacySubscription"] {
	if (subscriptions.some(({ active }) => active)) return "active";
	return subscriptions.length > 0 || before.legacySubscription !== "none" ? "ended" : "none";
}

function standing(before: Entitlement, best: Purchase | undefined): Partial<Entitlement> {
	if (best) {
		const source = isSubscription(best) ? "legacy_subscription" : "one_time";
		return { tier: tierOf(best), source, purchaseId: best.purchaseId };
	}
	return before.source === "none" ? {} : { source: before.source, status: "revoked" };
}

/** What the store's whole list of purchases makes of the cached entitlement. */
export function entitlementFrom(before: Entitlement, listed: Purchase[], now: Date): Entitlement {
	const purchases = listed.filter((purchase) => tierOf(purchase) !== "free");
	const active = purchases.filter((purchase) => purchase.active).sort(bestFirst);
	const outright = active.find((purchase) => !isSubscription(purchase));
	const after: Entitlement = {
		...NO_PURCHASE,
		...standing(before, active[0]),
		bought: outright ? tierOf(outright) : "free",
		legacySubscription: legacyStatus(before, purchases.filter(isSubscription)),
		validatedAt: now.toISOString(),
	};
	const awaited = purchases.find((purchase) => purchase.pending && !purchase.active);
	return awaited ? withPurchase(after, awaited, now) : after;
}

/** What one new purchase makes of it. */
export function withPurchase(before: Entitlement, purchase: Purchase, now: Date): Entitlement {
	if (!purchase.active) return { ...before, status: "pending", purchaseId: purchase.purchaseId };
	const bought = tierOf(purchase);
	const inForce = rankOf(bought) >= rankOf(before.tier) ? standing(before, purchase) : {};
	return { ...before, ...inForce, bought, status: "active", validatedAt: now.toISOString() };
}

/** Plus and Pro unlock the same features, so nobody is sold a second. */
export const mayBuy = ({ bought, status }: Entitlement) => bought === "free" && status !== "pending";
