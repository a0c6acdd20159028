import { useState } from "react";
import { ReadingMeter } from "@/components/capture/ReadingMeter";
import { EarlierScanLine } from "@/components/identify/EarlierScanLine";
import { StrayResults } from "@/components/identify/StrayResults";
import { Confirmation } from "@/components/ui/Confirmation";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Words } from "@/components/ui/Words";
import { SCANS_KEPT } from "@/core/library/scans";
import { counted } from "@/core/text";
import { useEarlierScans } from "@/hooks/useEarlierScans";

export default function EarlierScans() {
	const { scans, opened, progress, error, open, close, clear } = useEarlierScans();
	const [clearing, setClearing] = useState(false);

	if (opened) return <StrayResults title="Earlier scan" stray={opened} onBack={close} />;
	if (clearing) {
		return (
			<Confirmation
				title="Clear earlier scans"
				message={`This removes ${counted(scans?.length ?? 0, "scan")}. Your keys and their photos stay.`}
				verb="Clear"
				onConfirm={() => clear().then(() => setClearing(false))}
				onBack={() => setClearing(false)}
			/>
		);
	}

	return (
		<Screen
			title="Earlier scans"
			action={
				Boolean(scans?.length) && {
					icon: "delete-outline",
					label: "Clear earlier scans",
					onPress: () => setClearing(true),
				}
			}
			pinned={progress === null ? error && <Notice message={error} /> : <ReadingMeter progress={progress} />}
		>
			{scans?.map((scan) => (
				<EarlierScanLine key={scan.id} scan={scan} onPress={() => open(scan)} />
			))}
			{scans?.length === 0 && (
				<Words>{`No scans yet. The last ${SCANS_KEPT} keys that you identify are listed here.`}</Words>
			)}
		</Screen>
	);
}
