import { countUncomparedKeys } from "@/core/library/scans";
import { counted } from "@/core/text";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { Words } from "@/components/ui/Words";

/** How many keys the stray may be without a scan being able to tell. */
export function NotCompared({ noMatch }: { noMatch: boolean }) {
	const { data: count } = useLibraryQuery(["not compared"], countUncomparedKeys);
	if (count === undefined) return null;
	if (count === 0) return noMatch && <Words muted>No saved key looks like this one.</Words>;
	const [was, it] = count === 1 ? ["was", "it has"] : ["were", "they have"];
	return <Words muted>{`${counted(count, "key")} ${was} not compared: ${it} no photo to match.`}</Words>;
}
