import type { DuplicateCandidate } from "@/core/library/duplicates";
import { DuplicateLine } from "@/components/editor/DuplicateLine";
import { Notice } from "@/components/ui/Notice";

/** The other keys that a saved key's new photo looks like. */
export function LookAlikes({ candidates }: { candidates: DuplicateCandidate[] }) {
	if (candidates.length === 0) return null;
	return (
		<>
			<Notice message="Possible duplicates" />
			{candidates.map((candidate) => (
				<DuplicateLine key={candidate.card.id} candidate={candidate} />
			))}
		</>
	);
}
