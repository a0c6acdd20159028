import { StyleSheet, View } from "react-native";
import type { KeyDetails } from "@/core/library/browse";
import { stepQuantity } from "@/core/library/edit-keys";
import { LIMITS } from "@/core/library/fields";
import { useAction } from "@/hooks/useAction";
import { useLibrary } from "@/hooks/useLibrary";
import { IconAction } from "@/components/ui/IconAction";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

/** Enough of a key to put a stray away: its tags, the start of its notes, and its count. */
export function MatchFacts({ details, onCounted }: { details: KeyDetails; onCounted(): void }) {
	const { id, tags, notes, quantity } = details;
	const library = useLibrary();
	const { runAlways, error } = useAction();
	const step = (by: number) => runAlways(() => stepQuantity(library, id, by).then(onCounted));
	return (
		<View style={styles.facts}>
			{tags.length > 0 && <Words>{tags.map(({ name }) => name).join(", ")}</Words>}
			{notes && (
				<Words muted numberOfLines={2}>
					{notes}
				</Words>
			)}
			<Row>
				<Words testID="quantity">{quantity}</Words>
				<IconAction repeats icon="remove" label="One fewer" disabled={quantity === 0} onPress={() => step(-1)} />
				<IconAction
					repeats
					icon="add"
					label="One more"
					disabled={quantity === LIMITS.quantity}
					onPress={() => step(1)}
				/>
			</Row>
			<Notice message={error} />
		</View>
	);
}

const styles = StyleSheet.create({
	facts: { gap: SPACE.tight },
});
