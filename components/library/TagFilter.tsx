import { StyleSheet } from "react-native";
import type { Tag } from "@/core/library/model";
import { useTagsInUse } from "@/hooks/useKeyGrid";
import { toggleTag, useFilter } from "@/stores/filter";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { Scroller } from "@/components/ui/Scroller";

/** The chosen tags come first and all stay in sight; the others scroll sideways under them. */
export function TagFilter() {
	const tagIds = useFilter((filter) => filter.tagIds);
	const tags = useTagsInUse() ?? [];
	const isChosen = ({ id }: Tag) => tagIds.includes(id);
	const others = tags.filter((tag) => !isChosen(tag));
	const chipOf = (tag: Tag) => (
		<Chip key={tag.id} color={tag.color} on={isChosen(tag)} onPress={() => toggleTag(tag.id)}>
			{tag.name}
		</Chip>
	);
	return (
		<>
			<Row>{tags.filter(isChosen).map(chipOf)}</Row>
			{others.length > 0 && (
				<Scroller horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.others}>
					{others.map(chipOf)}
				</Scroller>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	others: { gap: 20 },
});
