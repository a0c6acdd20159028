import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import type { Photo } from "@/core/library/model";
import { compareCuts } from "@/core/recognition/compare-cuts";
import type { KeyShape } from "@/core/recognition/shape";
import { counted } from "@/core/text";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";
import { BladeView } from "./BladeView";

interface Blade {
	photo: Photo;
	shape: KeyShape;
}

function findingOf({ outcome, differences }: ReturnType<typeof compareCuts>, bothShowCuts: boolean) {
	if (outcome === "unclear" && bothShowCuts) return "Not every cut could be checked. Compare them by eye.";
	if (outcome !== "different") return null;
	return differences.length > 0
		? `The cuts differ in ${counted(differences.length, "ringed place")}.`
		: "The cuts differ.";
}

/** The unknown key's blade above a saved key's, in the same pose, with a ring on both wherever their cuts differ. */
export function BladeComparison({ stray, saved, label }: { stray: Blade; saved: Blade; label: string }) {
	const cuts = useMemo(() => compareCuts(stray.shape, saved.shape), [stray.shape, saved.shape]);
	const differences = cuts.outcome === "different" ? cuts.differences : [];
	const finding = findingOf(cuts, stray.shape.kind !== "uncut" && saved.shape.kind !== "uncut");
	return (
		<View style={styles.pair}>
			{finding && <Words>{finding}</Words>}
			<Words size="small" muted>
				Your key above, the saved key below
			</Words>
			<BladeView
				label="Your key's blade"
				photo={stray.photo}
				pose={cuts.strayPose}
				marks={differences.map(({ onStray }) => onStray)}
			/>
			<BladeView
				label={`The blade of ${label}`}
				photo={saved.photo}
				pose={saved.shape.pose}
				marks={differences.map(({ onSaved }) => onSaved)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	pair: { gap: SPACE.tight },
});
