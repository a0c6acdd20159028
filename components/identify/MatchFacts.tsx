import { StyleSheet, View } from "react-native";
import type { KeyDetails } from "@/core/library/browse";
import { CountStepper } from "@/components/ui/CountStepper";
import { TagList } from "@/components/ui/TagList";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

/** Enough of a key to put a stray away: its tags, the start of its notes, and its count. */
export function MatchFacts({ details, onCounted }: { details: KeyDetails; onCounted(): void }) {
	const { id, tags, notes, quantity } = details;
	return (
		<View style={styles.facts}>
			<TagList tags={tags} />
			{notes && <Words numberOfLines={2}>{notes}</Words>}
			<View style={styles.count}>
				<Words muted>On hand</Words>
				<View style={styles.stepper}>
					<CountStepper keyId={id} quantity={quantity} onStep={onCounted} />
				</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	facts: { gap: SPACE.tight },
	count: { flexDirection: "row", alignItems: "baseline", gap: SPACE.item },
	stepper: { flex: 1 },
});
