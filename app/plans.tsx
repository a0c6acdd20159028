import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { Notice } from "@/components/ui/Notice";
import { RestorePurchase } from "@/components/plans/RestorePurchase";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { TierOffer } from "@/components/plans/TierOffer";
import { Words } from "@/components/ui/Words";
import { messageOf } from "@/core/failure";
import { NEEDS, planName, planStatus } from "@/core/plans/describe";
import { mayBuy } from "@/core/plans/entitlement";
import { PRODUCT_TIERS, TIERS } from "@/core/plans/tiers";
import { billing, isTestStore } from "@/device/billing";
import { useAction } from "@/hooks/useAction";
import { goBack } from "@/hooks/useSystemBack";
import { plans, useEntitlement } from "@/stores/plan";

export default function PlansRoute() {
	const { need } = useLocalSearchParams();
	const reason = Object.entries(NEEDS).find(([name]) => name === need)?.[1];
	const entitlement = useEntitlement();
	const products = useQuery({ queryKey: ["products"], queryFn: () => billing.getProducts(), gcTime: 0 });
	const onSale = mayBuy(entitlement) ? products.data : [];
	const { run, error } = useAction();
	const isFree = entitlement.tier === "free";

	return (
		<Screen title="Plans">
			{isFree && <Notice message={reason} />}
			<Words aria-live="polite">{`${planName(entitlement)}. ${planStatus(entitlement)}`}</Words>
			{reason && !isFree && <TextAction onPress={goBack}>Continue</TextAction>}
			{TIERS.map((tier) => (
				<TierOffer
					key={tier}
					tier={tier}
					product={onSale?.find(({ productId }) => PRODUCT_TIERS[productId] === tier)}
					onBuy={(productId) => run(() => plans.buy(productId))}
				/>
			))}
			<Notice message={error ?? (products.error && messageOf(products.error))} />
			<RestorePurchase />
			{isTestStore && (
				<Words size="small" muted>
					Test store: nothing is charged.
				</Words>
			)}
		</Screen>
	);
}
