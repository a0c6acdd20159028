import { useEffect, useState } from "react";
import { logError } from "@/core/error-log";
import { messageOf } from "@/core/failure";
import { buyOutcome, planSummary, restoreOutcome } from "@/core/plans/describe";
import { plans, useEntitlement } from "@/stores/plan";
import { useAction } from "./useAction";

/** Buying and restoring share one message, which goes when the plan changes and so can never contradict it. */
export function usePlanActions() {
	const { run, busy } = useAction();
	const [message, setMessage] = useState<string | null>(null);

	useEffect(
		() =>
			useEntitlement.subscribe((now, before) => {
				if (planSummary(now) !== planSummary(before)) setMessage(null);
			}),
		[],
	);

	const ask = (store: () => Promise<string | null>) =>
		run(async () => {
			setMessage(null);
			try {
				setMessage(await store());
			} catch (error) {
				logError("ask the store", error);
				setMessage(messageOf(error));
			}
		});

	return {
		busy,
		message,
		buy: (productId: string) => ask(() => plans.buy(productId).then((after) => buyOutcome(after, productId))),
		restore: () => ask(() => plans.restore().then(restoreOutcome)),
		/** Asks the store again, without prompting. */
		refresh: () => ask(() => plans.refresh().then(() => null)),
	};
}
