import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Change } from "@/core/changes";
import { useScrollManner } from "@/components/ui/Scroller";
import { SPACE } from "@/components/ui/theme";
import { ChangeLine } from "./ChangeLine";

interface Props {
	changes: Change[];
	/** The ids of the choices that were made. */
	chosen?: ReadonlySet<string>;
	onToggle?(choiceId: string): void;
	/** Goes above the lines, and scrolls with them. */
	children?: ReactNode;
}

const idOf = (change: Change) => change.id;

/** Fills a bare Screen. Only the lines in view are drawn, so the list can be of any length. */
export function ChangeList({ changes, chosen, onToggle, children }: Props) {
	return (
		<FlashList
			{...useScrollManner()}
			data={changes}
			extraData={chosen}
			keyExtractor={idOf}
			renderItem={({ item }) => <ChangeLine change={item} chosen={chosen} onToggle={onToggle} />}
			ListHeaderComponent={<View style={styles.top}>{children}</View>}
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={styles.list}
		/>
	);
}

const styles = StyleSheet.create({
	list: { paddingHorizontal: SPACE.margin },
	top: { gap: SPACE.item, paddingTop: SPACE.item, paddingBottom: SPACE.section },
});
