import { StyleSheet, View } from "react-native";
import type { MeasuredPhoto } from "@/core/library/new-photo";
import { type ScanResults, useScanResults } from "@/hooks/useScan";
import { REFUSALS } from "@/components/capture/advice";
import { percentOf } from "@/components/ui/Meter";
import { Tap } from "@/components/ui/Tap";
import { Words } from "@/components/ui/Words";
import { HEADLINES } from "./Verdict";

/** The best match, and under it how far that can be trusted. */
function summaryOf({ reading }: MeasuredPhoto, { verdict, candidates, copies, chosenKeyId, added }: ScanResults) {
	if (added) return [added.label, "Photo added"];
	const chosen = candidates.find(({ key }) => key.id === chosenKeyId);
	const best = chosen ?? candidates.at(0);
	if (!best) return [reading.ok ? HEADLINES.none : REFUSALS[reading.reason].name];
	const named = `${best.key.label}, ${percentOf(best.score)}%`;
	// A guess must not stand where a name would.
	if (!chosen && verdict !== "match") return [HEADLINES[verdict], `Closest: ${named}`];
	const labels = [best.key.label, ...(chosen ? [] : copies)].join(" or ");
	return [labels, `${chosen ? "Confirmed" : HEADLINES.match}, ${percentOf(best.score)}%`];
}

/** One of several keys in a shot. */
export function StrayLine({ number, stray, onPress }: { number: number; stray: MeasuredPhoto; onPress(): void }) {
	const { data: results } = useScanResults(stray);
	const [first, second] = results ? summaryOf(stray, results) : [];
	return (
		<Tap label={`Key ${number}: ${[first, second].filter(Boolean).join(". ")}`} onPress={onPress} style={styles.line}>
			<Words size="row" style={styles.number}>
				{number}
			</Words>
			<View style={styles.text}>
				<Words size="title" numberOfLines={2}>
					{first}
				</Words>
				{second && (
					<Words size="small" muted numberOfLines={2}>
						{second}
					</Words>
				)}
			</View>
		</Tap>
	);
}

const styles = StyleSheet.create({
	// As tall as its two lines, so that nothing moves under a finger while they load.
	line: { flexDirection: "row", alignItems: "center", gap: 16, minHeight: 48 },
	number: { minWidth: 20 },
	text: { flex: 1 },
});
