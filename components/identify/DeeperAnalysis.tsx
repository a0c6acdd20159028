import { couldHelp, type OnlineResult } from "@/core/analysis/deeper-analysis";
import type { MeasuredPhoto } from "@/core/library/new-photo";
import { useLibraryQuery } from "@/hooks/useLibrary";
import type { ScanResults } from "@/hooks/useScan";
import { usePreferences } from "@/stores/preferences";
import { Notice } from "@/components/ui/Notice";
import { OnlineOffer } from "./OnlineOffer";

interface Props {
	stray: MeasuredPhoto;
	results: ScanResults;
	/** Called only when the server found a match. */
	onMatches(result: OnlineResult): void;
}

/** Offers the online analysis where it is wanted and could help. */
export function DeeperAnalysis({ stray, results, onMatches }: Props) {
	const wanted = usePreferences((preferences) => preferences.onlineAnalysis);
	const signatures = useLibraryQuery(["signature count"], async (library) => (await library.signatures()).length).data;
	if (results.online) return <Notice message="Showing online matches." />;
	const others = (signatures ?? 0) - (results.added ? 1 : 0);
	if (!wanted || others < 1 || !couldHelp(stray.reading, results.candidates)) return null;
	return <OnlineOffer stray={stray} signatureCount={others} onMatches={onMatches} />;
}
