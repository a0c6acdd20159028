import { router } from "expo-router";
import { useState } from "react";
import { ScanResults } from "@/components/identify/ScanResults";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { Viewfinder } from "@/components/capture/Viewfinder";
import { WaitingPhotos } from "@/components/identify/WaitingPhotos";
import { Words } from "@/components/ui/Words";
import { beginSession } from "@/core/library/identify";
import type { MeasuredPhoto } from "@/core/library/measure-photos";
import { useHasKeys } from "@/hooks/useKeyGrid";
import { useLibrary } from "@/hooks/useLibrary";
import { useShooting } from "@/hooks/useShooting";

export default function Identify() {
	const library = useLibrary();
	const hasKeys = useHasKeys();
	const [unknown, setUnknown] = useState<MeasuredPhoto | null>(null);
	const shooting = useShooting(async (measured) => {
		await beginSession(library, measured.photo);
		setUnknown(measured);
	});

	if (unknown) return <ScanResults unknown={unknown} onRetake={() => setUnknown(null)} />;

	return (
		<Screen title="Identify" bare={hasKeys}>
			{hasKeys && (
				<Viewfinder shooting={shooting}>
					<WaitingPhotos />
				</Viewfinder>
			)}
			{hasKeys === false && (
				<>
					<Words>Add keys first to identify against them.</Words>
					<TextAction onPress={() => router.replace("/capture")}>Add key</TextAction>
				</>
			)}
		</Screen>
	);
}
