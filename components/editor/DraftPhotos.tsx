import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "@/core/library/fields";
import { isPictureOnly } from "@/core/library/measure-photos";
import { useDraftActions } from "@/hooks/useDraftActions";
import { type Draft, editDraft } from "@/stores/draft";
import { PICTURE_ONLY } from "@/components/capture/advice";
import { Chip } from "@/components/ui/Chip";
import { IconAction } from "@/components/ui/IconAction";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE } from "@/components/ui/theme";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { Words } from "@/components/ui/Words";

export function DraftPhotos({ draft }: { draft: Draft }) {
	const { id, photos } = draft;
	const { removePhoto } = useDraftActions();
	const primary = photos.find((photo) => photo.id === draft.primaryPhotoId) ?? photos.at(0);

	function swap(a: number, b: number) {
		const reordered = [...photos];
		[reordered[a], reordered[b]] = [photos[b], photos[a]];
		editDraft(id, { photos: reordered, primaryPhotoId: primary?.id });
	}

	return (
		<View style={styles.list}>
			{photos.map((photo, index) => (
				<View key={photo.id} style={styles.photo}>
					<Thumbnail path={photo.path} size={88} />
					<View style={styles.controls}>
						<Chip
							role="radio"
							label={`Primary: photo ${index + 1}`}
							on={photo === primary}
							onPress={() => editDraft(id, { primaryPhotoId: photo.id })}
						>
							Primary
						</Chip>
						<View style={styles.icons}>
							<IconAction
								icon="expand-less"
								label={`Move photo ${index + 1} up`}
								disabled={index === 0}
								onPress={() => swap(index, index - 1)}
							/>
							<IconAction
								icon="expand-more"
								label={`Move photo ${index + 1} down`}
								disabled={index === photos.length - 1}
								onPress={() => swap(index, index + 1)}
							/>
							<IconAction
								icon="close"
								size={24}
								label={`Remove photo ${index + 1}`}
								onPress={() => removePhoto(id, photo)}
							/>
						</View>
						{isPictureOnly(photo) && (
							<Words size="small" muted>
								{PICTURE_ONLY}
							</Words>
						)}
					</View>
				</View>
			))}
			{photos.length < LIMITS.photos && (
				<TextAction onPress={() => router.push({ pathname: "/capture", params: { draft: id } })}>Add photo</TextAction>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	list: { gap: SPACE.item },
	photo: { flexDirection: "row", alignItems: "flex-start", gap: 20 },
	controls: { flex: 1 },
	icons: { flexDirection: "row", marginLeft: -SPACE.item },
});
