import { StyleSheet, View } from "react-native";
import { SPACE, useColors } from "./theme";
import { Words } from "./Words";

/** Rounded down, so that a score under a threshold never reads as having reached it. */
export const percentOf = (fraction: number) => Math.floor(Math.min(1, Math.max(0, fraction)) * 100 + 0.001);

/** A score or progress from 0 to 1, as a thin line and a number. */
export function Meter({ label, fraction }: { label: string; fraction: number }) {
	const colors = useColors();
	const percent = percentOf(fraction);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.meter}
		>
			<View style={[styles.track, { backgroundColor: colors.muted }]}>
				<View style={[styles.done, { width: `${percent}%`, backgroundColor: colors.ink }]} />
			</View>
			<Words>{`${percent}%`}</Words>
		</View>
	);
}

const styles = StyleSheet.create({
	meter: { flexDirection: "row", alignItems: "center", gap: SPACE.item },
	track: { flex: 1, height: 1, justifyContent: "center" },
	done: { height: 3 },
});
