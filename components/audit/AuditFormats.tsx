import { View } from "react-native";
import type { AuditFormat } from "@/core/audit/history";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { Words } from "@/components/ui/Words";

export function AuditFormats({ format, onChange }: { format: AuditFormat; onChange(format: AuditFormat): void }) {
	return (
		<View>
			<Words size="small" muted>
				Format
			</Words>
			<Row role="radiogroup" aria-label="Format">
				<Chip role="radio" on={format === "pdf"} onPress={() => onChange("pdf")}>
					PDF with thumbnails
				</Chip>
				<Chip role="radio" on={format === "csv"} onPress={() => onChange("csv")}>
					CSV
				</Chip>
			</Row>
		</View>
	);
}
