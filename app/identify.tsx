import { router } from "expo-router";
import { useState } from "react";
import { LiveCamera } from "@/components/capture/LiveCamera";
import { JustSaved } from "@/components/identify/JustSaved";
import { OneStray } from "@/components/identify/OneStray";
import { SeveralStrays } from "@/components/identify/SeveralStrays";
import { WaitingPhotos } from "@/components/identify/WaitingPhotos";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";
import { useHasKeys } from "@/hooks/useKeyGrid";
import { useSavedStray } from "@/hooks/useSavedStray";
import { useStrays } from "@/hooks/useStrays";

export default function Identify() {
	const hasKeys = useHasKeys();
	const strays = useStrays();
	const { camera } = strays;
	const [savedId, setSavedId] = useState<string>();
	useSavedStray(setSavedId);
	if (savedId && camera.progress !== null) setSavedId(undefined);

	const { sighting } = camera;
	if (sighting && sighting.keys.length > 1) return <SeveralStrays strays={strays} sighting={sighting} />;
	if (sighting || strays.isOneReadKey) return <OneStray strays={strays} />;

	return (
		<Screen
			title="Identify"
			bare={hasKeys}
			action={{ icon: "format-list-bulleted", label: "Earlier scans", onPress: () => router.push("/earlier-scans") }}
		>
			{hasKeys && (
				<LiveCamera shooting={camera}>
					{savedId && <JustSaved keyId={savedId} />}
					<WaitingPhotos />
				</LiveCamera>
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
