import { useState } from "react";
import { TIER_NAMES } from "@/core/plans/tiers";
import { useAction } from "@/hooks/useAction";
import { plans } from "@/stores/plan";
import { Notice } from "@/components/ui/Notice";
import { TextAction } from "@/components/ui/TextAction";

export function RestorePurchase() {
	const { run, busy, error } = useAction();
	const [outcome, setOutcome] = useState<string | null>(null);

	async function restore() {
		setOutcome(null);
		const { tier } = await plans.restore();
		setOutcome(tier === "free" ? "The store has no active purchase to restore." : `${TIER_NAMES[tier]} is restored.`);
	}

	return (
		<>
			<TextAction disabled={busy} onPress={() => run(restore)}>
				Restore purchase
			</TextAction>
			<Notice message={error ?? outcome} />
		</>
	);
}
