import { ScrollView, type ScrollViewProps } from "react-native";
import { usePreferences } from "@/stores/preferences";

/** How everything scrolls: no overscroll, and a first tap is not spent on closing the keyboard. */
export function useScrollManner() {
	const lightScheme = usePreferences((preferences) => preferences.lightScheme);
	return {
		bounces: false,
		overScrollMode: "never",
		keyboardShouldPersistTaps: "handled",
		indicatorStyle: lightScheme ? "black" : "white",
	} satisfies ScrollViewProps;
}

export function Scroller(props: ScrollViewProps) {
	return <ScrollView {...useScrollManner()} {...props} />;
}
