import { StyleSheet, View } from "react-native";
import type { Product } from "@/core/plans/billing";
import { TIER_FEATURES } from "@/core/plans/describe";
import { type Tier, TIER_NAMES } from "@/core/plans/tiers";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

interface Props {
	tier: Tier;
	/** Absent when there is nothing to buy. */
	product?: Product;
	owned: boolean;
	disabled: boolean;
	onBuy(productId: string): void;
}

export function TierOffer({ tier, product, owned, disabled, onBuy }: Props) {
	return (
		<View style={styles.offer}>
			<Words size="row">{TIER_NAMES[tier]}</Words>
			<Words size="small" muted>
				{TIER_FEATURES[tier]}
			</Words>
			{owned && <Words size="title">Owned</Words>}
			{product && (
				<TextAction size="title" disabled={disabled} onPress={() => onBuy(product.productId)}>
					{`Buy ${TIER_NAMES[tier]}, ${product.price} once`}
				</TextAction>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	offer: { gap: SPACE.tight },
});
