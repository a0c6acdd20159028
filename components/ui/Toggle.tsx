import { StyleSheet, View } from "react-native";
import { Tap } from "./Tap";
import { useColors } from "./theme";
import { Words } from "./Words";

interface Props {
	children: string;
	on: boolean;
	onChange(on: boolean): void;
}

export function Toggle({ children, on, onChange }: Props) {
	const { ink } = useColors();
	return (
		<Tap role="switch" aria-checked={on} onPress={() => onChange(!on)} style={styles.row}>
			<View style={[styles.track, on && styles.trackOn]}>
				<View style={[styles.dot, { borderColor: ink }, on && { backgroundColor: ink }]} />
				<View style={[styles.line, { backgroundColor: ink }]} />
			</View>
			<Words size="action" style={styles.name}>
				{children}
			</Words>
		</Tap>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 18 },
	track: { flexDirection: "row", alignItems: "center" },
	trackOn: { flexDirection: "row-reverse" },
	dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
	line: { width: 16, height: 2 },
	name: { flex: 1 },
});
