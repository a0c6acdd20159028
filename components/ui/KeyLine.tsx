import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import type { KeyCard } from "@/core/library/model";
import { Meter, percentOf } from "./Meter";
import { Tap } from "./Tap";
import { Thumbnail } from "./Thumbnail";
import { Words } from "./Words";

export const openKey = (id: string) => router.push({ pathname: "/key/[id]", params: { id } });

/** A key in a list of matches. Tapping it opens the key. */
export function KeyLine({ card, score }: { card: KeyCard; score?: number }) {
	const name = [card.label, card.code, score !== undefined && `${percentOf(score)}%`].filter(Boolean).join(", ");
	return (
		<Tap label={name} onPress={() => openKey(card.id)} style={styles.line}>
			<Thumbnail path={card.photoPath} size={76} />
			<View aria-hidden style={styles.text}>
				<Words size="title">{card.label}</Words>
				{card.code && (
					<Words size="small" muted>
						{card.code}
					</Words>
				)}
				{score !== undefined && <Meter label="Score" fraction={score} />}
			</View>
		</Tap>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center", gap: 16 },
	text: { flex: 1, gap: 2 },
});
