import { StyleSheet, View } from "react-native";
import type { EarlierScan } from "@/core/library/scans";
import { momentOf } from "@/core/text";
import { percentOf } from "@/components/ui/Meter";
import { Tap } from "@/components/ui/Tap";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { Words } from "@/components/ui/Words";
import { HEADLINES } from "./Verdict";

function outcomeOf({ named }: EarlierScan) {
	if (!named) return HEADLINES.none;
	const { card, score } = named;
	return score === null ? `Confirmed: ${card.label}` : `Closest: ${card.label}, ${percentOf(score)}%`;
}

export function EarlierScanLine({ scan, onPress }: { scan: EarlierScan; onPress(): void }) {
	const [outcome, moment] = [outcomeOf(scan), momentOf(scan.createdAt)];
	return (
		<Tap label={`${outcome}. Scanned ${moment}`} onPress={onPress} style={styles.line}>
			<Thumbnail path={scan.path} size={76} />
			<View style={styles.text}>
				<Words size="title" numberOfLines={2}>
					{outcome}
				</Words>
				<Words size="small" muted>
					{moment}
				</Words>
			</View>
		</Tap>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center", gap: 16 },
	text: { flex: 1, gap: 2 },
});
