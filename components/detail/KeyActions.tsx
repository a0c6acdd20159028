import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import type { KeyDetails } from "@/core/library/browse";
import { LIMITS } from "@/core/library/fields";
import type { useKeyActions } from "@/hooks/useKeyActions";
import { useLastAdded } from "@/stores/last-added";
import { Row } from "@/components/ui/Row";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE, useColors } from "@/components/ui/theme";

interface Props {
	details: KeyDetails;
	actions: ReturnType<typeof useKeyActions>;
}

/** Key Detail's footer, in reach however long the key's notes are. */
export function KeyActions({ details, actions }: Props) {
	const { ink } = useColors();
	const { keyId, tags } = useLastAdded();
	const addPhoto = () => router.push({ pathname: "/add-photos", params: { key: details.id } });
	return (
		<View style={[styles.footer, { borderColor: ink }]}>
			{keyId === details.id && <TextAction onPress={() => actions.addAnother(tags)}>Add another</TextAction>}
			<Row apart style={styles.actions}>
				<TextAction size="title" onPress={() => actions.edit(details)}>
					Edit
				</TextAction>
				{details.photos.length < LIMITS.photos && (
					<TextAction size="title" onPress={addPhoto}>
						Add photo
					</TextAction>
				)}
				<TextAction size="title" onPress={() => actions.duplicate(details)}>
					Duplicate
				</TextAction>
			</Row>
		</View>
	);
}

const styles = StyleSheet.create({
	footer: { paddingHorizontal: SPACE.margin, paddingVertical: SPACE.tight, borderTopWidth: 1 },
	actions: { columnGap: SPACE.tight },
});
