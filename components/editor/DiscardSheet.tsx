import { useDraftActions } from "@/hooks/useDraftActions";
import { goBack } from "@/hooks/useSystemBack";
import { Sheet } from "@/components/ui/Sheet";
import { TextAction } from "@/components/ui/TextAction";

/** Asks before going back would lose a draft. */
export function DiscardSheet({ draftId, onStay }: { draftId: string; onStay(): void }) {
	const { discard } = useDraftActions();
	function leave() {
		goBack();
		discard(draftId);
	}
	return (
		<Sheet title="Not saved yet" onClose={onStay}>
			<TextAction onPress={onStay}>Keep editing</TextAction>
			<TextAction onPress={leave}>Discard</TextAction>
		</Sheet>
	);
}
