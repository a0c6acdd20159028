import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { DiscardSheet } from "@/components/editor/DiscardSheet";
import { Screen } from "@/components/ui/Screen";
import { ShotReview } from "@/components/capture/ShotReview";
import { TextAction } from "@/components/ui/TextAction";
import { Viewfinder } from "@/components/capture/Viewfinder";
import { LIMITS } from "@/core/library/fields";
import type { MeasuredPhoto } from "@/core/library/new-photo";
import { editorOf, useDraftActions } from "@/hooks/useDraftActions";
import { useLibrary } from "@/hooks/useLibrary";
import { useShooting } from "@/hooks/useShooting";
import { goBack } from "@/hooks/useSystemBack";
import { useDrafts } from "@/stores/draft";

export default function Capture() {
	// `begun` is a new key's draft that already has its tags.
	const { draft: editorsDraft, begun } = useLocalSearchParams<{ draft?: string; begun?: string }>();
	const library = useLibrary();
	const [id] = useState(() => editorsDraft ?? begun ?? library.newId());
	const photoCount = useDrafts((drafts) => drafts[id]?.photos.length ?? 0);
	const { ensure, addPhoto, removePhoto, discard } = useDraftActions();
	const [shot, setShot] = useState<MeasuredPhoto | null>(null);
	const [leaving, setLeaving] = useState(false);
	const shooting = useShooting((measured) => {
		addPhoto(id, measured.photo);
		if (measured.reading.ok) setShot(measured);
		else finish();
	});

	function finish() {
		ensure(id);
		if (editorsDraft) goBack();
		else router.replace(editorOf(id));
	}

	function retake() {
		if (shot) removePhoto(id, shot.photo);
		setShot(null);
	}

	function leave() {
		if (editorsDraft) return goBack();
		if (photoCount > 0) return setLeaving(true);
		discard(id);
		goBack();
	}

	return (
		<Screen
			title={`Photo ${shot ? photoCount : photoCount + 1} of ${LIMITS.photos}`}
			bare={!shot}
			onBack={shooting.sighting ? shooting.retake : shot ? retake : leave}
			action={
				!shot &&
				!shooting.sighting &&
				photoCount > 0 &&
				shooting.progress === null && { icon: "check", label: "Continue", onPress: finish }
			}
			sheet={leaving && <DiscardSheet draftId={id} onStay={() => setLeaving(false)} />}
		>
			{shot ? (
				<ShotReview
					shot={shot}
					onKeep={finish}
					onRetake={retake}
					onAnother={photoCount < LIMITS.photos ? () => setShot(null) : undefined}
				/>
			) : (
				<Viewfinder shooting={shooting}>
					{photoCount === 0 && !editorsDraft && (
						<TextAction size="title" onPress={finish}>
							Continue without a photo
						</TextAction>
					)}
				</Viewfinder>
			)}
		</Screen>
	);
}
