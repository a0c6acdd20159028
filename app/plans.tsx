import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { TierOffer } from "@/components/plans/TierOffer";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";
import { messageOf } from "@/core/failure";
import { NEEDS, planSummary } from "@/core/plans/describe";
import { mayBuy } from "@/core/plans/entitlement";
import { PRODUCT_TIERS, TIERS } from "@/core/plans/tiers";
import { billing, isTestStore } from "@/device/billing";
import { usePlanActions } from "@/hooks/usePlanActions";
import { goBack } from "@/hooks/useSystemBack";
import { plans, useEntitlement } from "@/stores/plan";

export default function PlansRoute() {
	const { need } = useLocalSearchParams();
	const reason = Object.entries(NEEDS).find(([name]) => name === need)?.[1];
	const entitlement = useEntitlement();
	const products = useQuery({ queryKey: ["products"], queryFn: () => billing.getProducts(), gcTime: 0 });
	const onSale = mayBuy(entitlement) ? products.data : [];
	const { buy, restore, refresh, busy, message } = usePlanActions();
	const isFree = entitlement.tier === "free";
	useEffect(() => void plans.refresh(), []);

	/** Prices that could not be fetched are asked for again too. */
	const withPrices = (action: () => Promise<void>) => () =>
		Promise.all([action(), products.error && products.refetch()]);

	return (
		<Screen title="Plans">
			{isFree && <Notice message={reason} />}
			<Words aria-live="polite">{planSummary(entitlement)}</Words>
			{reason && !isFree && <TextAction onPress={goBack}>Continue</TextAction>}
			{TIERS.map((tier) => (
				<TierOffer
					key={tier}
					tier={tier}
					product={onSale?.find(({ productId }) => PRODUCT_TIERS[productId] === tier)}
					owned={tier !== "free" && tier === entitlement.bought}
					disabled={busy}
					onBuy={buy}
				/>
			))}
			<Notice message={message ?? (products.error && messageOf(products.error))} />
			{products.error && (
				<TextAction disabled={busy} onPress={withPrices(refresh)}>
					Try again
				</TextAction>
			)}
			<TextAction disabled={busy} onPress={withPrices(restore)}>
				Restore purchase
			</TextAction>
			{isTestStore && (
				<Words size="small" muted>
					Test store: nothing is charged.
				</Words>
			)}
		</Screen>
	);
}
