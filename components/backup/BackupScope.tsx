import { View } from "react-native";
import { toggled } from "@/core/changes";
import { countKeysWithAnyTag } from "@/core/library/read-rows";
import { counted } from "@/core/text";
import { useTagsInUse } from "@/hooks/useKeyGrid";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { Words } from "@/components/ui/Words";

interface Props {
	/** Undefined for all keys. */
	tagIds?: string[];
	onChange(tagIds?: string[]): void;
}

/** All keys, or those with any of the chosen tags. The tags stay folded away, since there may be dozens. */
export function BackupScope({ tagIds, onChange }: Props) {
	const tags = useTagsInUse() ?? [];
	const { data: count } = useLibraryQuery(
		["backup-scope", tagIds],
		(library) => library.read((sql) => countKeysWithAnyTag(sql, tagIds ?? [])),
		{ keepShown: true },
	);
	if (tags.length === 0) return null;
	return (
		<View>
			<Row role="radiogroup" aria-label="Keys to back up">
				<Chip role="radio" on={!tagIds} onPress={() => onChange(undefined)}>
					All keys
				</Chip>
				<Chip role="radio" on={Boolean(tagIds)} onPress={() => onChange(tagIds ?? [])}>
					Only some tags
				</Chip>
			</Row>
			{tagIds && (
				<>
					<Row role="group" aria-label="Tags">
						{tags.map(({ id, name, color }) => (
							<Chip
								key={id}
								color={color}
								on={tagIds.includes(id)}
								onPress={() => onChange([...toggled(new Set(tagIds), id)])}
							>
								{name}
							</Chip>
						))}
					</Row>
					<Words size="small" muted aria-live="polite">
						{tagIds.length === 0
							? "Choose at least one tag."
							: `${counted(count ?? 0, "key")}: those with any of these tags. This is for sharing, and does not count as your last backup.`}
					</Words>
				</>
			)}
		</View>
	);
}
