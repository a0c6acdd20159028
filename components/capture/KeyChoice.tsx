import { StyleSheet } from "react-native";
import { inReadingOrder } from "@/core/library/sighting";
import type { Shooting } from "@/hooks/useShooting";
import type { Sighting } from "@/hooks/useSighting";
import { Scroller } from "@/components/ui/Scroller";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";
import { adviceOn, PICTURE_ONLY } from "./advice";
import { SightingNotice } from "./SightingNotice";
import { SightingPhoto } from "./SightingPhoto";

/** A shot with several keys, or with none that can be read, where one is needed. */
export function KeyChoice({ shooting, sighting }: { shooting: Shooting; sighting: Sighting }) {
	const numbered = sighting.keys.length > 1 ? inReadingOrder(sighting.keys) : [];
	return (
		<Scroller contentContainerStyle={styles.content}>
			<SightingPhoto sighting={sighting} numbered={numbered} onKey={shooting.choose} onSearch={shooting.searchAt} />
			{numbered.some(({ reading }) => reading.ok) && <Words>Tap the key that you mean.</Words>}
			{numbered.map(
				({ reading }, index) =>
					!reading.ok && <Words key={index} size="small">{`Key ${index + 1}: ${adviceOn(reading.reason)}`}</Words>,
			)}
			<SightingNotice camera={shooting} />
			<TextAction onPress={shooting.retake}>Retake</TextAction>
			<TextAction note={PICTURE_ONLY} onPress={shooting.keepAsPicture}>
				Keep as a picture
			</TextAction>
		</Scroller>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACE.section, paddingHorizontal: SPACE.margin, paddingVertical: SPACE.item },
});
