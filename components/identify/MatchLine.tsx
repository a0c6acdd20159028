import { StyleSheet, View } from "react-native";
import { LIMITS } from "@/core/library/fields";
import type { Candidate } from "@/core/library/identify";
import type { MeasuredPhoto } from "@/core/library/new-photo";
import type { Scan, ScanResults } from "@/hooks/useScan";
import { KeyLine } from "@/components/ui/KeyLine";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE } from "@/components/ui/theme";
import { BladeComparison } from "./BladeComparison";
import { MatchFacts } from "./MatchFacts";

interface Props {
	stray: MeasuredPhoto;
	candidate: Candidate;
	scan: Scan;
	results: ScanResults;
	/** The one line that shows its facts and its blade. */
	open: boolean;
	onOpen(): void;
}

export function MatchLine({ stray, candidate: { key, card, score, closest }, scan, results, open, onOpen }: Props) {
	const { shape, chosenKeyId, added } = results;
	const chosen = chosenKeyId === key.id;
	const hasRoom = key.photos.length < LIMITS.photos;
	const wantsPhoto = chosen && stray.reading.ok && !added;

	function confirm() {
		onOpen();
		void scan.confirm(key.id);
	}

	return (
		<View style={styles.match}>
			<KeyLine card={card} score={score} />
			{open && <MatchFacts details={key} onCounted={confirm} />}
			{open && shape && closest && (
				<BladeComparison stray={{ photo: stray.photo, shape }} saved={closest} label={key.label} />
			)}
			{added?.keyId === key.id ? (
				<Notice message="Photo added." />
			) : (
				chosen && (
					<Notice
						message={wantsPhoto && !hasRoom ? "Confirmed. This key has no room for another photo." : "Confirmed."}
					/>
				)
			)}
			<Row>
				{!chosen && (
					<TextAction size="title" label={`This is it: ${key.label}`} onPress={confirm}>
						This is it
					</TextAction>
				)}
				{wantsPhoto && hasRoom && (
					<TextAction size="title" onPress={() => scan.addPhoto(card)}>
						Add this photo to the key
					</TextAction>
				)}
				{!open && shape && (
					<TextAction size="title" label={`Compare with ${key.label}`} onPress={onOpen}>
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
