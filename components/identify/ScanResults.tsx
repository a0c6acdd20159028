import { useState } from "react";
import { messageOf } from "@/core/failure";
import type { MeasuredPhoto } from "@/core/library/measure-photos";
import { useScan } from "@/hooks/useScan";
import { DeeperAnalysis } from "./DeeperAnalysis";
import { MatchLine } from "./MatchLine";
import { Notice } from "@/components/ui/Notice";
import { OutlinedPhoto } from "@/components/capture/OutlinedPhoto";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { TextAction } from "@/components/ui/TextAction";
import { Verdict } from "./Verdict";
import { WaitingPhotos } from "./WaitingPhotos";

export function ScanResults({ unknown, onRetake }: { unknown: MeasuredPhoto; onRetake(): void }) {
	const scan = useScan(unknown.photo);
	const [comparedId, setComparedId] = useState<string>();
	const [rejecting, setRejecting] = useState(false);
	const shown = scan.matches?.shown ?? [];
	const compared = shown.find(({ keyId }) => keyId === comparedId) ?? shown.at(0);
	const error = scan.error ?? (scan.loadError && messageOf(scan.loadError));
	const addAsNewKey = <TextAction onPress={scan.addAsNewKey}>Add as new key</TextAction>;

	const sheet = rejecting && (
		<Sheet title="None of these" onClose={() => setRejecting(false)}>
			<Notice message={error} />
			{addAsNewKey}
		</Sheet>
	);

	return (
		<Screen
			title="Identify"
			action={{ icon: "photo-camera", label: "Take another photo", onPress: onRetake }}
			pinned={error && !sheet && <Notice message={error} />}
			sheet={sheet}
		>
			<OutlinedPhoto {...unknown} tallest={0.62} />
			{scan.matches && (
				<>
					<Verdict unknown={unknown} matches={shown} />
					<WaitingPhotos />
					{shown.length === 0 && <TextAction onPress={onRetake}>Retake</TextAction>}
					<DeeperAnalysis photo={unknown.photo} matches={scan.matches.onDevice} onMatches={scan.showOnline} />
					{shown.map((match) => (
						<MatchLine
							key={match.keyId}
							{...match}
							unknown={unknown}
							scan={scan}
							compared={match === compared}
							onCompare={() => setComparedId(match.keyId)}
						/>
					))}
					{shown.length === 0 ? addAsNewKey : <TextAction onPress={() => setRejecting(true)}>None of these</TextAction>}
				</>
			)}
		</Screen>
	);
}
