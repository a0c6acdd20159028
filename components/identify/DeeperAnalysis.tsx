import { isInDoubt } from "@/core/analysis/deeper-analysis";
import type { Photo } from "@/core/library/model";
import type { Match } from "@/core/recognition/score";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { usePreferences } from "@/stores/preferences";
import { OnlineOffer } from "./OnlineOffer";

interface Props {
	photo: Photo;
	/** The on-device matches, best first. */
	matches: Match[];
	/** Called only when the server found a match. */
	onMatches(matches: Match[]): void;
}

/** Offers the online analysis where it is wanted and could help. */
export function DeeperAnalysis({ photo, matches, onMatches }: Props) {
	const wanted = usePreferences((preferences) => preferences.onlineAnalysis);
	const signatureCount = useLibraryQuery(
		["signature count"],
		async (library) => (await library.signatures()).length,
	).data;
	if (!wanted || !signatureCount || !isInDoubt(matches)) return null;
	return <OnlineOffer key={photo.id} photo={photo} signatureCount={signatureCount} onMatches={onMatches} />;
}
