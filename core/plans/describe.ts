import type { Entitlement } from "./entitlement";
import { type Allowance, allowanceOf, type Tier, TIER_NAMES } from "./tiers";

const FREE_KEYS = allowanceOf("free").keyLimit;

export const TIER_FEATURES: Record<Tier, string> = {
	free: `Up to ${FREE_KEYS} keys, identifying on this device, backups and CSV.`,
	plus: "No key limit, online analysis, PDF audits and encrypted backups.",
	pro: "The same features as Plus.",
};

/** Why another screen opened Plans. */
export const NEEDS: Record<keyof Allowance, string> = {
	keyLimit: `The free plan holds up to ${FREE_KEYS} keys, so nothing was added. Your keys stay editable.`,
	onlineAnalysis: "Online analysis needs Plus or Pro.",
	pdfAudits: "PDF audits need Plus or Pro. CSV audits are free.",
	encryptedBackups: "Making a backup with a password needs Plus or Pro. Opening one is free.",
};

export const planName = ({ tier }: Entitlement) => `Plan: ${TIER_NAMES[tier]}`;

export function planStatus({ tier, source, status, legacySubscription }: Entitlement): string {
	const sentences = [
		tier === "free" && `Up to ${FREE_KEYS} keys.`,
		source === "one_time" && (tier === "free" ? "Your purchase was revoked." : "Active, bought once."),
		legacySubscription === "active" && "Your legacy subscription is active.",
		legacySubscription === "ended" && "Your legacy subscription has ended.",
		status === "pending" && "A purchase is pending. Your plan changes when it completes.",
	];
	return sentences.filter(Boolean).join(" ");
}
