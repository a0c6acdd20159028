import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

/** A value under its small name. */
export function Fact({ name, children }: { name: string; children: ReactNode }) {
	return (
		<View style={styles.fact}>
			<Words size="small" muted>
				{name}
			</Words>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	fact: { gap: SPACE.tight },
});
