import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { KeyCard } from "@/core/library/model";
import { findKeysToPhotograph } from "@/core/library/scans";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { Field } from "@/components/ui/Field";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

const MOST_LISTED = 50;

interface Props {
	error: string | null;
	onPick(card: KeyCard): void;
	onBack(): void;
}

/** Chooses the saved key that a stray's photo goes to. */
export function SavedKeyPicker({ error, onPick, onBack }: Props) {
	const [search, setSearch] = useState("");
	const { data: cards } = useLibraryQuery(
		["keys to photograph", search],
		(library) => findKeysToPhotograph(library, search, MOST_LISTED + 1),
		{ keepShown: true },
	);
	const pinned = (
		<>
			<Field label="Search" labelInside value={search} onChangeText={setSearch} autoCorrect={false} />
			<Notice message={error} />
		</>
	);
	return (
		<Screen title="Add to a saved key" onBack={onBack} pinned={pinned}>
			<View style={styles.list}>
				{cards?.slice(0, MOST_LISTED).map((card) => (
					<TextAction
						key={card.id}
						size="title"
						label={`Add the photo to ${[card.label, card.code].filter(Boolean).join(", ")}`}
						note={[card.code, !card.photoPath && "No photo"].filter(Boolean).join(" · ")}
						onPress={() => onPick(card)}
					>
						{card.label}
					</TextAction>
				))}
			</View>
			{cards?.length === 0 && <Words muted>No key has that in its label, code or tags.</Words>}
			{cards && cards.length > MOST_LISTED && <Words muted>Search to find the others.</Words>}
		</Screen>
	);
}

const styles = StyleSheet.create({
	list: { gap: SPACE.item },
});
