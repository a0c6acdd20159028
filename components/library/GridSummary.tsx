import { router } from "expo-router";
import { View } from "react-native";
import { countCards, type KeyFilter } from "@/core/library/browse";
import { counted } from "@/core/text";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { clearFilter } from "@/stores/filter";
import { Row } from "@/components/ui/Row";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

/** How many keys the filter lets through, and how many of those still need a photo. */
export function GridSummary({ filter }: { filter: KeyFilter }) {
	const { search, tagIds } = filter;
	const { data: counts } = useLibraryQuery(["card-counts", search, tagIds], (library) => countCards(library, filter), {
		keepShown: true,
	});
	if (!counts) return null;
	const { all, shown, withoutPhoto } = counts;
	return (
		<View>
			{(search.trim() !== "" || tagIds.length > 0) && (
				<Row apart>
					<Words aria-live="polite">{`${shown} of ${counted(all, "key")}`}</Words>
					<TextAction size="message" onPress={clearFilter}>
						Show all keys
					</TextAction>
				</Row>
			)}
			{withoutPhoto > 0 && (
				<TextAction size="title" onPress={() => router.push("/add-photos")}>
					{`${counted(withoutPhoto, "key has", "keys have")} no photo`}
				</TextAction>
			)}
		</View>
	);
}
