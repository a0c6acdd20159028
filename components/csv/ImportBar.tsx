import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { type CsvPlan, passesLimit } from "@/core/csv/plan";
import { describeLimit, describePlan } from "@/core/csv/wording";
import { useLibrary } from "@/hooks/useLibrary";
import { usePlan } from "@/hooks/usePlan";
import { type CsvFile, importCsvFile } from "@/stores/csv-import";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE, useColors } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

/** Stays in view under the preview, and follows each choice. */
export function ImportBar({ file, plan }: { file: CsvFile; plan: CsvPlan }) {
	const library = useLibrary();
	const { keyLimit } = usePlan();
	const { ink } = useColors();
	const needsPlan = passesLimit(plan, keyLimit);
	return (
		<View style={[styles.bar, { borderColor: ink }]}>
			<Words size="small" aria-live="polite">
				{describePlan(plan)}
			</Words>
			{plan.added.length + plan.updated.length === 0 ? (
				<Words>This file has nothing to add or update.</Words>
			) : (
				<TextAction
					note={needsPlan ? describeLimit(plan, keyLimit) : undefined}
					onPress={() => (needsPlan ? router.push("/plans?need=keyLimit") : importCsvFile(library, file, keyLimit))}
				>
					Import
				</TextAction>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { gap: SPACE.tight, borderTopWidth: 1, paddingHorizontal: SPACE.margin, paddingVertical: SPACE.item },
});
