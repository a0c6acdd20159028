import { useMemo } from "react";
import type { MeasuredPhoto } from "@/core/library/new-photo";
import { useSavedStray } from "@/hooks/useSavedStray";
import type { Strays } from "@/hooks/useStrays";
import { SightingNotice } from "@/components/capture/SightingNotice";
import { SightingPhoto } from "@/components/capture/SightingPhoto";
import { StrayResults } from "./StrayResults";

/** A shot of one key, or of none that could be read, in which case a tap has the photo searched again. */
export function OneStray({ strays: { camera, cutOuts, finish } }: { strays: Strays }) {
	const { sighting } = camera;
	const whole = sighting?.whole;
	const nothing = useMemo<MeasuredPhoto | undefined>(
		() => whole && { photo: whole, reading: { ok: false, reason: "no-key" } },
		[whole],
	);
	useSavedStray(finish);

	const stray = [...cutOuts.values()].at(0) ?? nothing;
	if (!stray) return null;
	const unread = sighting &&
		!stray.reading.ok && {
			whole: sighting.whole,
			view: (
				<>
					<SightingPhoto sighting={sighting} onSearch={camera.searchAt} />
					<SightingNotice camera={camera} />
				</>
			),
		};
	return (
		<StrayResults
			key={stray.photo.id}
			title="Identify"
			stray={stray}
			unread={unread || undefined}
			next={{ label: unread ? "Retake" : "Next key", onPress: finish }}
		/>
	);
}
