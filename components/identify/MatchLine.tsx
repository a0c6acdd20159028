import { StyleSheet, View } from "react-native";
import type { MeasuredPhoto } from "@/core/library/measure-photos";
import type { KeyCard } from "@/core/library/model";
import type { Scan } from "@/hooks/useScan";
import { BladeComparison } from "./BladeComparison";
import { KeyLine } from "@/components/ui/KeyLine";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE } from "@/components/ui/theme";

interface Props {
	unknown: MeasuredPhoto;
	card: KeyCard;
	score: number;
	scan: Scan;
	compared: boolean;
	onCompare(): void;
}

const OUTCOMES = {
	offered: "Confirmed.",
	"no-room": "Confirmed. This key has no room for another photo.",
	added: "Photo added.",
};

export function MatchLine({ unknown, card, score, scan, compared, onCompare }: Props) {
	const outcome = scan.choice?.keyId === card.id ? scan.choice.photo : null;
	return (
		<View style={styles.match}>
			<KeyLine card={card} score={score} />
			{compared && <BladeComparison unknown={unknown} card={card} />}
			<Notice message={outcome && OUTCOMES[outcome]} />
			<Row>
				{!outcome && (
					<TextAction size="title" label={`This is it: ${card.label}`} onPress={() => scan.confirm(card.id)}>
						This is it
					</TextAction>
				)}
				{outcome === "offered" && (
					<TextAction size="title" onPress={() => scan.addPhoto(card.id)}>
						Add this photo to the key
					</TextAction>
				)}
				{!compared && unknown.reading.ok && (
					<TextAction size="title" label={`Compare with ${card.label}`} onPress={onCompare}>
						Compare
					</TextAction>
				)}
			</Row>
		</View>
	);
}

const styles = StyleSheet.create({
	match: { gap: SPACE.tight },
});
