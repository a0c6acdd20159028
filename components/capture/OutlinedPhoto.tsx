import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import type { MeasuredPhoto } from "@/core/library/measure-photos";
import { HaloLine } from "./HaloLine";
import { StoredPhoto } from "@/components/ui/StoredPhoto";

/** A photo with the outline that was found in it, no taller than `tallest` times its width. */
export function OutlinedPhoto({ photo, reading, tallest }: MeasuredPhoto & { tallest: number }) {
	const { width, height } = photo;
	const aspectRatio = Math.max(width / height, 1 / tallest);
	return (
		<View
			accessible
			role="img"
			aria-label={reading.ok ? "The photo, with the key's outline" : "The photo"}
			style={{ aspectRatio }}
		>
			<StoredPhoto path={photo.path} contentFit="contain" style={StyleSheet.absoluteFill} />
			{reading.ok && (
				<Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} style={styles.outline}>
					<HaloLine
						path={`M${reading.outline.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`}
						width={(height * aspectRatio) / 260}
					/>
				</Svg>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	outline: { position: "absolute" },
});
