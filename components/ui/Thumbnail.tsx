import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { StyleSheet, View } from "react-native";
import { StoredPhoto } from "./StoredPhoto";
import { useColors } from "./theme";

/** A square; without a size it fills the width. */
export function Thumbnail({ path, size }: { path: string | null; size?: number }) {
	const { muted } = useColors();
	return (
		<View
			aria-hidden
			style={[styles.square, { width: size ?? "100%" }, !path && { borderWidth: 1, borderColor: muted }]}
		>
			{path ? (
				<StoredPhoto thumbnail path={path} contentFit="contain" style={StyleSheet.absoluteFill} />
			) : (
				<MaterialIcons name="vpn-key" size={28} color={muted} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	square: { aspectRatio: 1, alignItems: "center", justifyContent: "center" },
});
