import { StyleSheet, Text, type TextProps } from "react-native";
import { FONT, maxTextScale, TEXT_SIZES, type TextSize, useColors } from "./theme";

interface Props extends TextProps {
	size?: TextSize;
	muted?: boolean;
}

export function Words({ size = "message", muted, style, ...props }: Props) {
	const colors = useColors();
	return (
		<Text
			maxFontSizeMultiplier={maxTextScale(size)}
			style={[styles.text, { fontSize: TEXT_SIZES[size], color: muted ? colors.muted : colors.ink }, style]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	text: { fontFamily: FONT, maxWidth: "100%" },
});
