import type { Entitlement } from "./entitlement";
import { type Allowance, allowanceOf, PRODUCT_TIERS, type Tier, TIER_NAMES } from "./tiers";

const FREE_KEYS = allowanceOf("free").keyLimit;

export const TIER_FEATURES: Record<Tier, string> = {
	free: `Up to ${FREE_KEYS} keys, identifying on this device, backups and CSV.`,
	plus: "No key limit, online analysis, PDF audits and encrypted backups.",
	pro: "The same features as Plus. Paying more is just a way to support the app.",
};

/** Why another screen opened Plans. */
export const NEEDS: Record<keyof Allowance, string> = {
	keyLimit: `The free plan holds up to ${FREE_KEYS} keys, so nothing was added. Your keys stay editable.`,
	onlineAnalysis: "Online analysis needs Plus or Pro.",
	pdfAudits: "PDF audits need Plus or Pro. CSV audits are free.",
	encryptedBackups: "Making a backup with a password needs Plus or Pro. Opening one is free.",
};

export const planName = ({ tier }: Entitlement) => `Plan: ${TIER_NAMES[tier]}`;

export function planStatus({ tier, source, status, legacySubscription, bought }: Entitlement): string {
	const sentences = [
		tier === "free" && `Up to ${FREE_KEYS} keys.`,
		source === "one_time" && tier !== "free" && "Active, bought once.",
		source === "one_time" && status === "revoked" && "Your purchase was refunded or revoked.",
		legacySubscription === "active" && "Your legacy subscription is active.",
		legacySubscription === "ended" && "Your legacy subscription has ended.",
		source === "legacy_subscription" &&
			bought !== "free" &&
			`You also own ${TIER_NAMES[bought]}, which does not expire.`,
		status === "pending" && "A purchase is pending. Your plan changes when it completes.",
	];
	return sentences.filter(Boolean).join(" ");
}

export const planSummary = (entitlement: Entitlement) => `${planName(entitlement)}. ${planStatus(entitlement)}`;

/** Null when the plan's own status says it all. */
export const buyOutcome = ({ bought }: Entitlement, productId: string) =>
	bought === "free" || bought === PRODUCT_TIERS[productId]
		? null
		: `You own ${TIER_NAMES[bought]} already, so nothing was bought.`;

export function restoreOutcome({ tier, status }: Entitlement): string {
	if (tier !== "free") return `${TIER_NAMES[tier]} is restored.`;
	return status === "pending"
		? "The store is still waiting for your payment."
		: "The store has no active purchase to restore.";
}
