import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Photo } from "@/core/library/model";
import type { BladePose } from "@/core/recognition/read-key";
import { StoredPhoto } from "@/components/ui/StoredPhoto";

const BLADE_SHARE_OF_WIDTH = 0.8;

/** The photo turned, scaled and flipped about its centre until the blade lies across the middle, cuts on top. */
function placement(photo: Photo, { shoulder, tip, mirrored }: BladePose, frameWidth: number) {
	const scale = (BLADE_SHARE_OF_WIDTH * frameWidth) / Math.hypot(tip.x - shoulder.x, tip.y - shoulder.y);
	return {
		width: photo.width * scale,
		height: photo.height * scale,
		transform: [
			{ scaleY: mirrored ? -1 : 1 },
			{ rotate: `${-Math.atan2(tip.y - shoulder.y, tip.x - shoulder.x)}rad` },
			{ translateX: ((photo.width - shoulder.x - tip.x) / 2) * scale },
			{ translateY: ((photo.height - shoulder.y - tip.y) / 2) * scale },
		],
	};
}

/** Without a photo it holds its place while one is measured. */
export function BladeView({ label, photo, pose }: { label: string; photo?: Photo; pose?: BladePose }) {
	const [width, setWidth] = useState(0);
	return (
		<View
			accessible
			role="img"
			aria-label={label}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
			style={styles.frame}
		>
			{photo && pose && width > 0 && (
				<View style={placement(photo, pose, width)}>
					<StoredPhoto path={photo.path} style={StyleSheet.absoluteFill} />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { aspectRatio: 2.5, overflow: "hidden", alignItems: "center", justifyContent: "center" },
});
