import { StyleSheet, View } from "react-native";
import { keyAt, markOf } from "@/core/library/sighting";
import type { Point } from "@/core/recognition/math/geometry";
import type { FoundKey } from "@/core/recognition/read-key";
import type { Sighting } from "@/hooks/useSighting";
import { type PressPlace, Tap } from "@/components/ui/Tap";
import { OVER_PHOTO, TOUCH_TARGET } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";
import { OutlinedPhoto } from "./OutlinedPhoto";

interface Props {
	sighting: Sighting;
	/** The keys to number, in that order. A tap on one of them calls `onKey`. */
	numbered?: FoundKey[];
	onKey?(key: FoundKey): void;
	/** A tap anywhere else, in the picture's pixels. */
	onSearch(point: Point): void;
}

const MARK_MARGIN = 0.05;

const onPhoto = (share: number) => `${100 * Math.min(1 - MARK_MARGIN, Math.max(MARK_MARGIN, share))}%` as const;

/** The whole shot, to tap a key in. */
export function SightingPhoto({ sighting: { picture, whole, keys }, numbered = [], onKey, onSearch }: Props) {
	function tap({ x, y }: PressPlace) {
		const point = { x: x * picture.width, y: y * picture.height };
		const key = keyAt(numbered, point);
		if (key) onKey?.(key);
		else onSearch(point);
	}

	return (
		<OutlinedPhoto path={whole.path} size={picture} readings={keys.map(({ reading }) => reading)} tallest={1.2}>
			<Tap label="Look for a key in the photo" style={StyleSheet.absoluteFill} onPressAt={tap} />
			{numbered.map((key, index) => {
				const { x, y } = markOf(key, picture);
				return (
					<Tap
						key={index}
						label={`Key ${index + 1} in the photo`}
						onPress={() => onKey?.(key)}
						style={[styles.mark, { left: onPhoto(x), top: onPhoto(y) }]}
					>
						<View style={styles.plate}>
							<Words maxFontSizeMultiplier={1.3} style={styles.number}>
								{index + 1}
							</Words>
						</View>
					</Tap>
				);
			})}
		</OutlinedPhoto>
	);
}

const styles = StyleSheet.create({
	mark: { position: "absolute", alignItems: "center", marginLeft: -TOUCH_TARGET / 2, marginTop: -TOUCH_TARGET / 2 },
	plate: { minWidth: 24, alignItems: "center", backgroundColor: OVER_PHOTO.halo },
	number: { color: OVER_PHOTO.line },
});
