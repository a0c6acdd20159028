import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import type { Size } from "@/core/recognition/image/picture";
import type { Reading } from "@/core/recognition/read-key";
import { outlineOf } from "@/core/recognition/shape";
import { StoredPhoto } from "@/components/ui/StoredPhoto";
import { HaloLine } from "./HaloLine";

interface Props {
	path: string;
	/** What the readings' coordinates run to. */
	size: Size;
	readings: Reading[];
	/** The most height to take, as a share of the width at hand. */
	tallest: number;
	/** Laid over the photo, edge to edge. */
	children?: ReactNode;
}

const LINES_PER_WIDTH = 260;

/** A photo with the outlines that were found in it. */
export function OutlinedPhoto({ path, size: { width, height }, readings, tallest, children }: Props) {
	const share = Math.min(1, (tallest * width) / height);
	const lines = readings
		.flatMap((reading) => (reading.ok ? outlineOf(reading.shape) : []))
		.map((line) => `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`);
	return (
		<View style={[styles.frame, { width: `${100 * share}%`, aspectRatio: width / height }]}>
			<View
				accessible
				role="img"
				aria-label={lines.length > 0 ? "The photo, with the key's outline" : "The photo"}
				style={StyleSheet.absoluteFill}
			>
				<StoredPhoto path={path} contentFit="fill" style={StyleSheet.absoluteFill} />
				{lines.length > 0 && (
					<Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} style={styles.outline}>
						<HaloLine path={lines.join("")} width={width / share / LINES_PER_WIDTH} />
					</Svg>
				)}
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { alignSelf: "center" },
	outline: { position: "absolute" },
});
