import type { BillingService } from "@/core/plans/billing";
import { createTestStore } from "@/core/plans/test-store";

const YEAR_S = 365 * 24 * 60 * 60;

export const isTestStore = true;

// The app keeps nothing else in cookies, so purchases outlive its data.
export const billing: BillingService = createTestStore({
	async getItem(name) {
		const cookie = document.cookie.split("; ").find((pair) => pair.startsWith(`${name}=`));
		return cookie ? decodeURIComponent(cookie.slice(name.length + 1)) : null;
	},
	async setItem(name, value) {
		document.cookie = `${name}=${encodeURIComponent(value)}; path=/; max-age=${YEAR_S}; samesite=strict`;
	},
});
