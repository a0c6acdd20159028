import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { inReadingOrder } from "@/core/library/sighting";
import type { FoundKey } from "@/core/recognition/read-key";
import { useSavedStray } from "@/hooks/useSavedStray";
import type { Sighting } from "@/hooks/useSighting";
import type { Strays } from "@/hooks/useStrays";
import { SightingNotice } from "@/components/capture/SightingNotice";
import { SightingPhoto } from "@/components/capture/SightingPhoto";
import { Screen } from "@/components/ui/Screen";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";
import { NextAction } from "./NextAction";
import { StrayLine } from "./StrayLine";
import { StrayResults } from "./StrayResults";
import { WaitingPhotos } from "./WaitingPhotos";

/** A shot of several keys: numbered on the photo, a line for each, and each one's results a tap away. */
export function SeveralStrays({ strays, sighting }: { strays: Strays; sighting: Sighting }) {
	const { camera, cutOuts, finish } = strays;
	const [opened, setOpened] = useState<FoundKey>();
	const showAll = () => setOpened(undefined);
	useSavedStray(showAll);

	const keys = inReadingOrder(sighting.keys);
	const stray = opened && cutOuts.get(opened);
	if (stray) {
		const number = keys.indexOf(opened) + 1;
		const following = keys.at(number);
		return (
			<StrayResults
				key={stray.photo.id}
				title={`Key ${number} of ${keys.length}`}
				stray={stray}
				next={{ label: following ? "Next key" : "Back to the photo", onPress: () => setOpened(following) }}
				onBack={showAll}
			/>
		);
	}

	return (
		<Screen title={`${keys.length} keys`} footer={<NextAction label="Next photo" onPress={finish} />}>
			<SightingPhoto sighting={sighting} numbered={keys} onKey={setOpened} onSearch={camera.searchAt} />
			<SightingNotice camera={camera} />
			<WaitingPhotos />
			<View style={styles.lines}>
				{keys.map((key, index) => {
					const cutOut = cutOuts.get(key);
					return (
						cutOut && (
							<StrayLine key={cutOut.photo.id} number={index + 1} stray={cutOut} onPress={() => setOpened(key)} />
						)
					);
				})}
			</View>
			<Words size="small" muted>
				If a key has no number, tap it in the photo.
			</Words>
		</Screen>
	);
}

const styles = StyleSheet.create({
	lines: { gap: SPACE.item },
});
