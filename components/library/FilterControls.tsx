import { StyleSheet, View } from "react-native";
import type { SortOrder } from "@/core/library/browse";
import { useTagsInUse } from "@/hooks/useKeyGrid";
import { useFilter } from "@/stores/filter";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { Row } from "@/components/ui/Row";
import { Scroller } from "@/components/ui/Scroller";
import { Words } from "@/components/ui/Words";

const SORTS: [SortOrder, string][] = [
	["name", "Name"],
	["updated", "Updated"],
	["quantity", "Quantity"],
];

export function FilterControls() {
	const { search, tagIds, sort } = useFilter();
	const tags = useTagsInUse() ?? [];
	const toggle = (id: string) =>
		useFilter.setState({ tagIds: tagIds.includes(id) ? tagIds.filter((other) => other !== id) : [...tagIds, id] });
	return (
		<View>
			<Field
				label="Search"
				labelInside
				value={search}
				onChangeText={(text) => useFilter.setState({ search: text })}
				autoCorrect={false}
				autoCapitalize="none"
				enterKeyHint="search"
			/>
			{tags.length > 0 && (
				<Scroller horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tags}>
					{tags.map(({ id, name, color }) => (
						<Chip key={id} color={color} on={tagIds.includes(id)} onPress={() => toggle(id)}>
							{name}
						</Chip>
					))}
				</Scroller>
			)}
			<Row role="radiogroup" aria-label="Sort" style={styles.sorts}>
				<Words size="small" muted aria-hidden>
					Sort
				</Words>
				{SORTS.map(([order, name]) => (
					<Chip key={order} role="radio" on={sort === order} onPress={() => useFilter.setState({ sort: order })}>
						{name}
					</Chip>
				))}
			</Row>
		</View>
	);
}

const styles = StyleSheet.create({
	tags: { gap: 20 },
	sorts: { columnGap: 16 },
});
