import { type Ref, useState } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { IconAction } from "./IconAction";
import { Notice } from "./Notice";
import { FONT, maxTextScale, SPACE, TEXT_SIZES, TOUCH_TARGET, useColors } from "./theme";
import { Words } from "./Words";

export type FieldInput = TextInput;

// A phone's field grows with its text, where a browser's has to be told to.
const GROWING = Platform.select<object>({ web: { fieldSizing: "content" } });

interface Props extends Omit<TextInputProps, "style"> {
	label: string;
	/** Shows the label inside the empty field instead of above it. */
	labelInside?: boolean;
	required?: boolean;
	value: string;
	onChangeText(text: string): void;
	error?: string | null;
	ref?: Ref<FieldInput>;
}

export function Field({ label, labelInside, required, error, onFocus, onBlur, ...props }: Props) {
	const colors = useColors();
	const [focused, setFocused] = useState(false);
	const size = props.multiline ? "message" : "input";
	return (
		<View style={styles.field}>
			{!labelInside && (
				<Words size="small" muted aria-hidden>
					{required ? `${label} (required)` : label}
				</Words>
			)}
			<View style={[styles.line, { borderColor: focused ? colors.ink : colors.muted }]}>
				<TextInput
					aria-label={label}
					aria-required={required}
					// It grows instead, and the screen scrolls.
					scrollEnabled={false}
					placeholder={labelInside ? label : undefined}
					placeholderTextColor={colors.muted}
					cursorColor={colors.ink}
					selectionColor={colors.muted}
					maxFontSizeMultiplier={maxTextScale(size)}
					onFocus={(event) => {
						setFocused(true);
						onFocus?.(event);
					}}
					onBlur={(event) => {
						setFocused(false);
						onBlur?.(event);
					}}
					style={[styles.input, props.multiline && GROWING, { color: colors.ink, fontSize: TEXT_SIZES[size] }]}
					{...props}
				/>
				{props.value !== "" && (
					<IconAction icon="close" size={20} label={`Clear ${label}`} onPress={() => props.onChangeText("")} />
				)}
			</View>
			<Notice message={error} />
		</View>
	);
}

const styles = StyleSheet.create({
	field: { alignSelf: "stretch", gap: SPACE.tight },
	line: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1 },
	// The underline shows focus, in place of a browser's ring.
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: TOUCH_TARGET,
		paddingHorizontal: 0,
		paddingVertical: SPACE.tight,
		fontFamily: FONT,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
});
