import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { messageOf } from "@/core/failure";
import type { KeyCard } from "@/core/library/model";
import { useAppliedFilter, useKeyGrid } from "@/hooks/useKeyGrid";
import { FilterControls } from "./FilterControls";
import { GridSummary } from "./GridSummary";
import { KeyTile, TILE_GUTTER } from "./KeyTile";
import { KeptBehind } from "@/components/ui/KeptBehind";
import { Notice } from "@/components/ui/Notice";
import { useScrollManner } from "@/components/ui/Scroller";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

const renderTile = ({ item }: { item: KeyCard }) => <KeyTile card={item} />;
const idOf = (card: KeyCard) => card.id;

/** `children` go above the search field and scroll with it. */
export function KeyGrid({ children }: { children: ReactNode }) {
	const filter = useAppliedFilter();
	const { cards, error, showMore } = useKeyGrid(filter);
	const top = (
		<View style={styles.block}>
			{children}
			<View>
				<FilterControls />
				<GridSummary filter={filter} />
			</View>
			<Notice message={error && messageOf(error)} />
			{cards?.length === 0 && <Words>No keys match.</Words>}
		</View>
	);
	return (
		<KeptBehind>
			<FlashList
				{...useScrollManner()}
				data={cards}
				numColumns={2}
				renderItem={renderTile}
				keyExtractor={idOf}
				ListHeaderComponent={top}
				onEndReached={showMore}
				onEndReachedThreshold={2}
				// A new order or search starts from the top, not from wherever the first key went.
				maintainVisibleContentPosition={{ disabled: true }}
				contentContainerStyle={styles.grid}
			/>
		</KeptBehind>
	);
}

const styles = StyleSheet.create({
	grid: { paddingHorizontal: SPACE.margin - TILE_GUTTER },
	block: { gap: SPACE.item, paddingHorizontal: TILE_GUTTER, paddingBottom: SPACE.item },
});
