import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { StyleSheet, View } from "react-native";
import { StoredPhoto } from "./StoredPhoto";
import { useColors } from "./theme";

/** The whole of a photo, in a frame shaped like a key's cut-out. Without a size it fills its place. */
export function Thumbnail({ path, size }: { path: string | null; size?: number }) {
	const { muted } = useColors();
	return (
		<View
			aria-hidden
			style={[styles.frame, { width: size ?? "100%" }, !path && { borderWidth: 1, borderColor: muted }]}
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
	frame: { aspectRatio: 4 / 3, alignItems: "center", justifyContent: "center" },
});
