import { useEffect } from "react";
import { mergeOutcome } from "@/core/library/merge-draft";
import { useLibraryQuery } from "@/hooks/useLibrary";
import type { Doubt, DraftSaving } from "@/hooks/useSaveDraft";
import { DuplicateLine } from "./DuplicateLine";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

interface Props {
	doubt: Doubt;
	/** Only a key that is not saved yet can be folded into another. */
	mergeable: boolean;
	saving: DraftSaving;
}

export function DuplicatesSheet({ doubt, mergeable, saving }: Props) {
	const { key } = doubt;
	const { lossyMerge, error, stepBack } = saving;
	// Asked again, since a candidate can be opened and then changed or deleted.
	const { data: candidates = doubt.candidates } = useLibraryQuery(["duplicates", key.id, key.code], () =>
		saving.findCandidates(key),
	);
	useEffect(() => {
		if (candidates.length === 0) stepBack();
	}, [candidates, stepBack]);

	if (lossyMerge) {
		return (
			<Sheet title="Not everything fits" onClose={stepBack}>
				{lossyMerge.losses.map((loss) => (
					<Words key={loss}>{loss}</Words>
				))}
				<Notice message={error} />
				<TextAction onPress={() => saving.merge(key, lossyMerge.keyId)}>Merge anyway</TextAction>
			</Sheet>
		);
	}

	return (
		<Sheet title="Possible duplicates" onClose={stepBack}>
			<Notice message={error} />
			{candidates.map((candidate) => (
				<DuplicateLine
					key={candidate.card.id}
					candidate={candidate}
					merge={
						mergeable && {
							outcome: mergeOutcome(candidate.card, key),
							start: () => saving.merge(key, candidate.card.id),
						}
					}
				/>
			))}
			<TextAction onPress={() => saving.saveAnyway(key)}>Save anyway</TextAction>
		</Sheet>
	);
}
