import { StyleSheet, View } from "react-native";
import type { MeasuredPhoto } from "@/core/library/measure-photos";
import type { KeyCard } from "@/core/library/model";
import { useCounterpart } from "@/hooks/useScan";
import { BladeView } from "./BladeView";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

/** The unknown key's blade above a saved key's, in the same pose, to check the cuts by eye. */
export function BladeComparison({ unknown, card }: { unknown: MeasuredPhoto; card: KeyCard }) {
	const saved = useCounterpart(unknown.photo, card.id);
	if (!unknown.reading.ok) return null;
	return (
		<View style={styles.pair}>
			<Words size="small" muted>
				Your key above, the saved key below
			</Words>
			<BladeView label="Your key's blade" photo={unknown.photo} pose={unknown.reading.pose} />
			<BladeView
				label={`The blade of ${card.label}`}
				photo={saved?.photo}
				pose={saved?.reading.ok ? saved.reading.pose : undefined}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	pair: { gap: SPACE.tight },
});
