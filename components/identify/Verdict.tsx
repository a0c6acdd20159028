import { StyleSheet, View } from "react-native";
import type { MeasuredPhoto } from "@/core/library/measure-photos";
import { isTooClose, type Match, SURE_SCORE } from "@/core/recognition/score";
import { useCounterpart } from "@/hooks/useScan";
import { REFUSAL_ADVICE, SHAPE_ONLY } from "@/components/capture/advice";
import { Notice } from "@/components/ui/Notice";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

function headlineOf(matches: Match[], shapeOnly: boolean) {
	if (matches.length === 0) return "No match";
	if (isTooClose(matches)) return "Too close to call";
	if (matches[0].score < SURE_SCORE) return "No sure match";
	return shapeOnly ? "Same shape" : "Match found";
}

/** How far the results can be trusted, in a line or two. */
export function Verdict({ unknown: { photo, reading }, matches }: { unknown: MeasuredPhoto; matches: Match[] }) {
	const best = useCounterpart(photo, matches.at(0)?.keyId)?.reading;
	if (!reading.ok && matches.length === 0) return <Notice message={REFUSAL_ADVICE[reading.reason]} />;
	const shapeOnly = matches.length > 0 && [reading, best].some((side) => side?.ok && side.shapeOnly);
	return (
		<View style={styles.verdict}>
			<Words role="heading" aria-live="polite" size="row">
				{headlineOf(matches, shapeOnly)}
			</Words>
			{shapeOnly && <Words>{SHAPE_ONLY}</Words>}
			{matches.length === 0 && <Words muted>No saved key looks like this one.</Words>}
		</View>
	);
}

const styles = StyleSheet.create({
	verdict: { gap: SPACE.tight },
});
