import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { isPictureOnly } from "@/core/library/measure-photos";
import type { KeyEntry } from "@/core/library/model";
import { PICTURE_ONLY } from "@/components/capture/advice";
import { IconAction } from "@/components/ui/IconAction";
import { StoredPhoto } from "@/components/ui/StoredPhoto";
import { Words } from "@/components/ui/Words";

const SWIPE = 24;

/** One photo at a time, from the primary one. A swipe or an arrow turns to the next. */
export function PhotoCarousel({ entry: { photos, primaryPhotoId, label } }: { entry: KeyEntry }) {
	const [shownId, setShownId] = useState<string>();
	const photo =
		photos.find(({ id }) => id === shownId) ?? photos.find(({ id }) => id === primaryPhotoId) ?? photos.at(0);
	if (!photo) return null;

	const index = photos.indexOf(photo);
	const turn = (step: number) => setShownId(photos[(index + step + photos.length) % photos.length].id);
	const swipe = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-SWIPE, SWIPE])
		.failOffsetY([-SWIPE, SWIPE])
		.onEnd(({ translationX }) => turn(translationX < 0 ? 1 : -1));

	return (
		<View>
			<GestureDetector gesture={swipe} touchAction="pan-y">
				<View collapsable={false} style={styles.frame}>
					<View style={styles.untouchable}>
						<StoredPhoto
							path={photo.path}
							contentFit="contain"
							label={`${label}, photo ${index + 1}`}
							style={StyleSheet.absoluteFill}
						/>
					</View>
				</View>
			</GestureDetector>
			{photos.length > 1 && (
				<View style={styles.pager}>
					<IconAction icon="chevron-left" label="Previous photo" repeats onPress={() => turn(-1)} />
					<Words size="small">{`${index + 1} of ${photos.length}`}</Words>
					<IconAction icon="chevron-right" label="Next photo" repeats onPress={() => turn(1)} />
				</View>
			)}
			{isPictureOnly(photo) && (
				<Words size="small" muted style={styles.note}>
					{PICTURE_ONLY}
				</Words>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { aspectRatio: 4 / 3 },
	// A browser would drag the image instead of swiping.
	untouchable: { flex: 1, pointerEvents: "none" },
	pager: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
	note: { textAlign: "center" },
});
