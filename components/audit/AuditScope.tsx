import { View } from "react-native";
import { useTagsInUse } from "@/hooks/useKeyGrid";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { Words } from "@/components/ui/Words";

export function AuditScope({ tagIds, onChange }: { tagIds: string[]; onChange(tagIds: string[]): void }) {
	const tags = useTagsInUse() ?? [];
	const without = (id: string) => tagIds.filter((other) => other !== id);
	return (
		<View>
			<Words size="small" muted>
				{tagIds.length > 1 ? "Scope: keys with all of these tags" : "Scope"}
			</Words>
			<Row role="group" aria-label="Scope">
				<Chip on={tagIds.length === 0} onPress={() => onChange([])}>
					All keys
				</Chip>
				{tags.map(({ id, name, color }) => {
					const on = tagIds.includes(id);
					return (
						<Chip key={id} color={color} on={on} onPress={() => onChange(on ? without(id) : [...tagIds, id])}>
							{name}
						</Chip>
					);
				})}
			</Row>
		</View>
	);
}
