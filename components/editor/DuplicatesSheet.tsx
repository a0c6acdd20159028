import { findDuplicates } from "@/core/library/duplicates";
import type { KeyDraft } from "@/core/library/edit-keys";
import { useLibraryQuery } from "@/hooks/useLibrary";
import type { DraftSaving } from "@/hooks/useSaveDraft";
import { DuplicateLine } from "./DuplicateLine";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

interface Props {
	draft: KeyDraft;
	copiedFrom?: string;
	saving: DraftSaving;
}

export function DuplicatesSheet({ draft, copiedFrom, saving }: Props) {
	// Asked again, since a candidate can be opened and then changed or deleted.
	const { data: candidates } = useLibraryQuery(["duplicates", draft.id, draft.code], (library) =>
		findDuplicates(library, draft, copiedFrom),
	);
	const { lossyMerge, error } = saving;

	if (lossyMerge) {
		return (
			<Sheet title="Not everything fits" onClose={saving.stepBack}>
				{lossyMerge.losses.map((loss) => (
					<Words key={loss}>{loss}</Words>
				))}
				<Notice message={error} />
				<TextAction onPress={() => saving.merge(draft, lossyMerge.keyId)}>Merge anyway</TextAction>
			</Sheet>
		);
	}

	return (
		<Sheet title="Possible duplicates" onClose={saving.stepBack}>
			<Notice message={error} />
			{candidates?.map((candidate) => (
				<DuplicateLine
					key={candidate.card.id}
					candidate={candidate}
					onMerge={() => saving.merge(draft, candidate.card.id)}
				/>
			))}
			<TextAction onPress={() => saving.saveAnyway(draft)}>Save anyway</TextAction>
		</Sheet>
	);
}
