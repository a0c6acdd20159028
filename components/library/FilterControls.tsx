import { StyleSheet, View } from "react-native";
import type { SortOrder } from "@/core/library/browse";
import { useFilter } from "@/stores/filter";
import { usePreferences } from "@/stores/preferences";
import { TagFilter } from "./TagFilter";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { Row } from "@/components/ui/Row";
import { Words } from "@/components/ui/Words";

const SORTS: [SortOrder, string][] = [
	["name", "Name"],
	["updated", "Updated"],
	["quantity", "Quantity"],
];

export function FilterControls() {
	const search = useFilter((filter) => filter.search);
	const sort = usePreferences((preferences) => preferences.sort);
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
			<TagFilter />
			<Row role="radiogroup" aria-label="Sort" style={styles.sorts}>
				<Words size="small" muted aria-hidden>
					Sort
				</Words>
				{SORTS.map(([order, name]) => (
					<Chip key={order} role="radio" on={sort === order} onPress={() => usePreferences.setState({ sort: order })}>
						{name}
					</Chip>
				))}
			</Row>
		</View>
	);
}

const styles = StyleSheet.create({
	sorts: { columnGap: 16 },
});
