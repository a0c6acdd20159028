import { StyleSheet, View } from "react-native";
import { type DuplicateCandidate, looksAlike } from "@/core/library/duplicates";
import { SHAPE_ONLY } from "@/components/capture/advice";
import { KeyLine, openKey } from "@/components/ui/KeyLine";
import { Row } from "@/components/ui/Row";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

interface Props {
	candidate: DuplicateCandidate;
	/** Offers Merge, under a line on what it would do. */
	merge?: { outcome: string; start(): void } | false;
}

export function DuplicateLine({ candidate, merge }: Props) {
	const { card, sameCode, likeness } = candidate;
	const byPhoto = likeness?.shapeOnly ? SHAPE_ONLY : "The photos match.";
	return (
		<View style={styles.candidate}>
			<KeyLine card={card} score={likeness?.score} />
			<Words size="small">
				{[sameCode && "Same code.", looksAlike(candidate) && byPhoto].filter(Boolean).join(" ")}
			</Words>
			{merge && <Words size="small">{merge.outcome}</Words>}
			<Row>
				{merge && (
					<TextAction size="title" label={`Merge into ${card.label}`} onPress={merge.start}>
						Merge
					</TextAction>
				)}
				<TextAction size="title" label={`Open ${card.label}`} onPress={() => openKey(card.id)}>
					Open
				</TextAction>
			</Row>
		</View>
	);
}

const styles = StyleSheet.create({
	candidate: { gap: SPACE.tight },
});
