import { refusalOf } from "@/core/library/sighting";
import type { Camera, Sighting } from "@/hooks/useSighting";
import { Notice } from "@/components/ui/Notice";
import { adviceOn } from "./advice";
import { ReadingMeter } from "./ReadingMeter";

function messageOn({ keys, searchedInVain }: Sighting) {
	if (keys.length > 1) return searchedInVain ? "No other key could be made out there." : null;
	if (keys.length === 1 || !searchedInVain) return adviceOn(refusalOf(keys));
	return "No key could be made out there either. Lay it flat on a plain background of another colour, and retake.";
}

/** Under a SightingPhoto: how the search goes, or why it gave no key. */
export function SightingNotice({ camera: { sighting, progress, error } }: { camera: Camera }) {
	if (progress !== null) return <ReadingMeter progress={progress} />;
	return <Notice message={error ?? (sighting && messageOn(sighting))} />;
}
