import type { KeyCard } from "@/core/library/model";
import { usePhotoRun } from "@/hooks/usePhotoRun";
import { ShotReview } from "@/components/capture/ShotReview";
import { Viewfinder } from "@/components/capture/Viewfinder";
import { DuplicateLine } from "@/components/editor/DuplicateLine";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

export function PhotoRun({ cards }: { cards: KeyCard[] }) {
	const { card, place, review, shooting, error, keep, retake, skip } = usePhotoRun(cards);
	const title = [card.label, card.code].filter(Boolean).join(", ");

	if (!review) {
		return (
			<Screen title={title} wholeTitle bare onBack={shooting.sighting ? shooting.retake : undefined}>
				<Viewfinder shooting={shooting}>
					<Row apart>
						<TextAction size="title" onPress={skip}>
							Skip
						</TextAction>
						{cards.length > 1 && <Words size="small" muted>{`Key ${place + 1} of ${cards.length}`}</Words>}
					</Row>
				</Viewfinder>
			</Screen>
		);
	}

	const { shot, lookAlikes } = review;
	return (
		<Screen title={title} wholeTitle onBack={retake} pinned={error && <Notice message={error} />}>
			<Notice
				message={lookAlikes.length > 0 ? `Possible duplicate: it looks like "${lookAlikes[0].card.label}".` : null}
			/>
			<ShotReview
				shot={shot}
				keepLabel={lookAlikes.length > 0 ? "Keep anyway" : "Keep"}
				onKeep={() => keep(shot.photo)}
				onRetake={retake}
			>
				<TextAction onPress={skip}>Skip</TextAction>
				{lookAlikes.map((candidate) => (
					<DuplicateLine key={candidate.card.id} candidate={candidate} />
				))}
			</ShotReview>
		</Screen>
	);
}
