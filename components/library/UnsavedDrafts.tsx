import { router } from "expo-router";
import { editorOf } from "@/hooks/useDraftActions";
import { useDrafts } from "@/stores/draft";
import { TextAction } from "@/components/ui/TextAction";

/** The way back to keys that the lock or a swipe back left half entered. */
export function UnsavedDrafts() {
	return Object.values(useDrafts()).map(
		(draft) =>
			draft?.edited &&
			!draft.keyGone && (
				<TextAction key={draft.id} size="title" note={draft.label} onPress={() => router.push(editorOf(draft.id))}>
					Continue unsaved key
				</TextAction>
			),
	);
}
