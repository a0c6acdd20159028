import { StyleSheet, View } from "react-native";
import type { Change } from "@/core/changes";
import { Row } from "@/components/ui/Row";
import { Tap } from "@/components/ui/Tap";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

interface Props {
	change: Change;
	chosen?: ReadonlySet<string>;
	onToggle?(choiceId: string): void;
}

export function ChangeLine({ change: { text, warning, choices }, chosen, onToggle }: Props) {
	const made = choices.find(({ id }) => chosen?.has(id));
	const offered = made ? [{ ...made, action: "Undo" }] : choices;
	const note = made ? made.outcome : warning;
	return (
		<View style={offered.length === 0 && styles.alone}>
			<Words muted={Boolean(made)} style={made && styles.overruled}>
				{text}
			</Words>
			{note ? <Words size="small">{note}</Words> : null}
			<Row style={styles.choices}>
				{offered.map(({ id, action }) => (
					<Tap key={id} label={`${action}, ${text}`} onPress={() => onToggle?.(id)} style={styles.choice}>
						<Words size="small" style={styles.action}>
							{action}
						</Words>
					</Tap>
				))}
			</Row>
		</View>
	);
}

const styles = StyleSheet.create({
	alone: { paddingBottom: SPACE.item },
	overruled: { textDecorationLine: "line-through" },
	choices: { paddingTop: SPACE.tight },
	// Close under its own line, so that it is not taken for the next one's.
	choice: { justifyContent: "flex-start", maxWidth: "100%" },
	action: { textDecorationLine: "underline" },
});
