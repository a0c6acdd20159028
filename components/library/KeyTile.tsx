import { StyleSheet, View } from "react-native";
import type { KeyCard } from "@/core/library/model";
import { openKey } from "@/components/ui/KeyLine";
import { NoneOnHand } from "@/components/ui/NoneOnHand";
import { Tap } from "@/components/ui/Tap";
import { SPACE } from "@/components/ui/theme";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { Words } from "@/components/ui/Words";

export const TILE_GUTTER = 8;

export function KeyTile({ card }: { card: KeyCard }) {
	const { id, label, code, quantity, photoPath } = card;
	const name = [label, code, `${quantity || "none"} on hand`].filter(Boolean).join(", ");
	return (
		<Tap label={name} onPress={() => openKey(id)} style={styles.tile}>
			<Thumbnail path={photoPath} />
			{/* Never cut short: labels and codes in a series differ only at the end. */}
			<Words>{label}</Words>
			<View style={styles.details}>
				{code && (
					<Words size="small" muted style={styles.code}>
						{code}
					</Words>
				)}
				{quantity > 0 && <Words size="small" muted>{`× ${quantity}`}</Words>}
			</View>
			{quantity === 0 && <NoneOnHand />}
		</Tap>
	);
}

const styles = StyleSheet.create({
	tile: {
		justifyContent: "flex-start",
		gap: SPACE.tight,
		paddingHorizontal: TILE_GUTTER,
		paddingBottom: SPACE.section,
	},
	details: { flexDirection: "row", justifyContent: "space-between", gap: SPACE.item },
	code: { flexShrink: 1 },
});
