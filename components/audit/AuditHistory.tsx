import { StyleSheet, View } from "react-native";
import { describeScope, describeTotals } from "@/core/audit/audit";
import { listAudits } from "@/core/audit/history";
import { momentOf } from "@/core/text";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

export function AuditHistory() {
	const audits = useLibraryQuery(["audits"], listAudits).data ?? [];
	if (audits.length === 0) return null;
	return (
		<View style={styles.history}>
			<Words size="title" role="heading">
				Audit history
			</Words>
			{audits.map((audit) => (
				<View key={audit.id}>
					<Words>{momentOf(audit.createdAt)}</Words>
					<Words size="small" muted>
						{[audit.format.toUpperCase(), describeScope(audit.scopeTagNames), describeTotals(audit)].join(" · ")}
					</Words>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	history: { gap: SPACE.item, marginTop: SPACE.item },
});
