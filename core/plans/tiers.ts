export const TIERS = ["free", "plus", "pro"] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_NAMES: Record<Tier, string> = { free: "Free", plus: "Plus", pro: "Pro" };

/** The stores' product ids. The subscriptions are no longer sold, but are honoured. */
export const PRODUCT_TIERS: Record<string, Tier | undefined> = {
	plus: "plus",
	pro: "pro",
	plus_monthly: "plus",
	plus_yearly: "plus",
	pro_monthly: "pro",
	pro_yearly: "pro",
};

export interface Allowance {
	keyLimit: number;
	onlineAnalysis: boolean;
	pdfAudits: boolean;
	encryptedBackups: boolean;
}

const FREE: Allowance = { keyLimit: 25, onlineAnalysis: false, pdfAudits: false, encryptedBackups: false };
const PAID: Allowance = { keyLimit: Infinity, onlineAnalysis: true, pdfAudits: true, encryptedBackups: true };

/** The one place that decides what a plan allows. */
export const allowanceOf = (tier: Tier): Allowance => (tier === "free" ? FREE : PAID);
