import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Screen } from "./Screen";
import { Tap } from "./Tap";
import { SPACE } from "./theme";
import { Words } from "./Words";

interface Props {
	title: string;
	message: string;
	/** One word, shown in capitals. */
	verb: string;
	onConfirm(): void;
	onBack?: () => void;
	disabled?: boolean;
	children?: ReactNode;
}

/** The one large word at the foot of a confirmation. */
export function Verb({ children, onPress, disabled }: { children: string; onPress(): void; disabled?: boolean }) {
	return (
		<Tap label={children} onPress={onPress} disabled={disabled} style={styles.decision}>
			<Words size="decision" muted={disabled} style={styles.verb}>
				{children}
			</Words>
		</Tap>
	);
}

/** A whole screen for a step that is hard to take back. */
export function Confirmation({ title, message, verb, onConfirm, onBack, disabled, children }: Props) {
	const footer = (
		<Verb onPress={onConfirm} disabled={disabled}>
			{verb}
		</Verb>
	);
	return (
		<Screen title={title} onBack={onBack} footer={footer}>
			<Words>{message}</Words>
			{children}
		</Screen>
	);
}

const styles = StyleSheet.create({
	decision: { alignSelf: "center", padding: SPACE.section },
	verb: { textTransform: "uppercase" },
});
