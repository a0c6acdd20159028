import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import type { Photo } from "@/core/library/model";
import { distance, type Point, toFrame } from "@/core/recognition/math/geometry";
import { type BladePose, frameOf } from "@/core/recognition/shape";
import { HaloLine } from "@/components/capture/HaloLine";
import { StoredPhoto } from "@/components/ui/StoredPhoto";

const BLADE_SHARE_OF_WIDTH = 0.8;
const ASPECT = 2.5;
const RING_RADIUS = 16;

/** The photo turned, scaled and flipped about its centre until the blade lies across the middle, cuts on top. */
function placement(photo: Photo, { shoulder, tip, mirrored }: BladePose, frameWidth: number) {
	const scale = (BLADE_SHARE_OF_WIDTH * frameWidth) / distance(shoulder, tip);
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

/** A ring round the place where `placement` puts a point of the photo. */
function ringAround(point: Point, pose: BladePose, frameWidth: number) {
	const length = BLADE_SHARE_OF_WIDTH * frameWidth;
	const { x, y } = toFrame(frameOf(pose), point);
	const half = (across: number) => `a${RING_RADIUS} ${RING_RADIUS} 0 1 0 ${across} 0`;
	const left = (frameWidth - length) / 2 + x * length - RING_RADIUS;
	return `M${left} ${frameWidth / ASPECT / 2 + y * length}${half(2 * RING_RADIUS)}${half(-2 * RING_RADIUS)}`;
}

interface Props {
	label: string;
	photo: Photo;
	pose: BladePose;
	/** Places to ring, in the photo's pixels. */
	marks: Point[];
}

export function BladeView({ label, photo, pose, marks }: Props) {
	const [width, setWidth] = useState(0);
	return (
		<View
			accessible
			role="img"
			aria-label={label}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
			style={styles.frame}
		>
			{width > 0 && (
				<View style={placement(photo, pose, width)}>
					<StoredPhoto path={photo.path} style={StyleSheet.absoluteFill} />
				</View>
			)}
			{width > 0 && marks.length > 0 && (
				<Svg width={width} height={width / ASPECT} style={styles.marks}>
					<HaloLine path={marks.map((mark) => ringAround(mark, pose, width)).join("")} width={1.5} />
				</Svg>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { aspectRatio: ASPECT, overflow: "hidden", alignItems: "center", justifyContent: "center" },
	marks: { position: "absolute", left: 0, top: 0 },
});
