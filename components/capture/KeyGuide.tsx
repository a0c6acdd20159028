import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { HaloLine } from "./HaloLine";

const KEY = "M128 58 H288 L298 70 L288 82 H128 V92 H116 A50 50 0 1 1 116 48 H128 Z";

/** Where to put the key: a third of the width, which keeps it far enough from the lens to be in focus. */
export function KeyGuide() {
	return (
		<View aria-hidden style={styles.overlay}>
			<Svg width="38%" height="100%" viewBox="0 0 320 140">
				<HaloLine path={KEY} width={2.3} />
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	overlay: { position: "absolute", inset: 0, alignItems: "center", pointerEvents: "none" },
});
