import { StyleSheet } from "react-native";
import { Tap, type TapProps } from "./Tap";
import type { TextSize } from "./theme";
import { Words } from "./Words";

interface Props extends Omit<TapProps, "children"> {
	children: string;
	size?: TextSize;
	/** A small line underneath. */
	note?: string;
}

export function TextAction({ children, size = "action", note, style, ...props }: Props) {
	return (
		<Tap style={[styles.action, style]} {...props}>
			<Words size={size} muted={Boolean(props.disabled)}>
				{children}
			</Words>
			{note ? (
				<Words size="small" muted>
					{note}
				</Words>
			) : null}
		</Tap>
	);
}

const styles = StyleSheet.create({
	action: { maxWidth: "100%" },
});
