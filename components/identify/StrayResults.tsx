import { type ReactNode, useState } from "react";
import { messageOf } from "@/core/failure";
import type { Photo } from "@/core/library/model";
import type { MeasuredPhoto } from "@/core/library/new-photo";
import { useScan } from "@/hooks/useScan";
import { adviceOn } from "@/components/capture/advice";
import { OutlinedPhoto } from "@/components/capture/OutlinedPhoto";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { TextAction } from "@/components/ui/TextAction";
import { DeeperAnalysis } from "./DeeperAnalysis";
import { MatchLine } from "./MatchLine";
import { type Next, NextAction } from "./NextAction";
import { NotCompared } from "./NotCompared";
import { SavedKeyPicker } from "./SavedKeyPicker";
import { Verdict } from "./Verdict";
import { WaitingPhotos } from "./WaitingPhotos";

interface Props {
	title: string;
	stray: MeasuredPhoto;
	/** For a shot with no usable key: all of it, to keep as a picture, and what to show of it until there are matches. */
	unread?: { whole: Photo; view: ReactNode };
	next?: Next;
	onBack?: () => void;
}

/** One unknown key: the verdict, the matches, and what to do if it is none of them. */
export function StrayResults({ title, stray, unread, next, onBack }: Props) {
	const { photo, reading } = stray;
	const scan = useScan(stray);
	const { results } = scan;
	const [openId, setOpenId] = useState<string>();
	const [step, setStep] = useState<"rejecting" | "picking" | null>(null);
	const candidates = results?.candidates ?? [];
	const open = candidates.find(({ key }) => key.id === (openId ?? results?.chosenKeyId)) ?? candidates.at(0);
	const error = scan.error ?? (scan.loadError && messageOf(scan.loadError));
	const judged = reading.ok || candidates.length > 0;
	const addedElsewhere = results?.added && !candidates.some(({ key }) => key.id === results.added?.keyId);
	const close = () => setStep(null);

	if (step === "picking") {
		return <SavedKeyPicker error={error} onPick={(card) => scan.addPhoto(card, close)} onBack={close} />;
	}

	const otherWays = (
		<>
			<TextAction onPress={() => scan.addAsNewKey(unread?.whole ?? photo).then(close)}>Add as new key</TextAction>
			{reading.ok && !results?.added && <TextAction onPress={() => setStep("picking")}>Add to a saved key</TextAction>}
		</>
	);
	const sheet = step === "rejecting" && (
		<Sheet title="None of these" onClose={close}>
			<Notice message={error} />
			{otherWays}
		</Sheet>
	);

	return (
		<Screen
			title={title}
			onBack={onBack}
			pinned={error && !sheet && <Notice message={error} />}
			footer={next && <NextAction {...next} />}
			sheet={sheet}
		>
			{unread && !judged ? (
				unread.view
			) : (
				<OutlinedPhoto path={photo.path} size={photo} readings={[reading]} tallest={0.45} />
			)}
			{!unread && !reading.ok && !judged && <Notice message={adviceOn(reading.reason)} />}
			{results && (
				<>
					{addedElsewhere ? (
						<Notice message={`Photo added to ${results.added?.label}.`} />
					) : (
						judged && <Verdict verdict={results.verdict} copies={results.copies} reading={reading} />
					)}
					{judged && results.verdict !== "match" && !results.added && <NotCompared noMatch={candidates.length === 0} />}
					<WaitingPhotos />
					<DeeperAnalysis stray={stray} results={results} onMatches={scan.showOnline} />
					{candidates.map((candidate) => (
						<MatchLine
							key={candidate.key.id}
							{...{ stray, candidate, scan, results }}
							open={candidate === open}
							onOpen={() => setOpenId(candidate.key.id)}
						/>
					))}
					{candidates.length > 0 ? (
						<TextAction onPress={() => setStep("rejecting")}>None of these</TextAction>
					) : (
						!results.added && otherWays
					)}
				</>
			)}
		</Screen>
	);
}
