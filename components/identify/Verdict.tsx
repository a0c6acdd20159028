import { StyleSheet, View } from "react-native";
import type { Reading } from "@/core/recognition/read-key";
import type { Verdict as Kind } from "@/core/recognition/verdict";
import { DOUBTS, SHAPE_ONLY } from "@/components/capture/advice";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

export const HEADLINES: Record<Kind, string> = {
	match: "Match found",
	close: "Too close to call",
	unsure: "No sure match",
	shape: "Same shape",
	none: "No match",
};

/** How far the results can be trusted, in a line or two. */
export function Verdict({ verdict, copies, reading }: { verdict: Kind; copies: string[]; reading: Reading }) {
	return (
		<View style={styles.verdict}>
			<Words role="heading" aria-live="polite" size="row">
				{HEADLINES[verdict]}
			</Words>
			{copies.length > 0 && (
				<Words>{`Also cut the same: ${copies.join(", ")}. The cuts cannot tell them apart.`}</Words>
			)}
			{verdict === "shape" && <Words>{SHAPE_ONLY}</Words>}
			{reading.ok && reading.doubt && <Words size="small">{DOUBTS[reading.doubt]}</Words>}
		</View>
	);
}

const styles = StyleSheet.create({
	verdict: { gap: SPACE.tight },
});
