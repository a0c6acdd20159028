import { countWaitingPhotos } from "@/core/library/measure-photos";
import { counted } from "@/core/text";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { Words } from "@/components/ui/Words";

export function WaitingPhotos() {
	const { data: count } = useLibraryQuery(["waiting"], countWaitingPhotos);
	if (!count) return null;
	return (
		<Words size="small">{`Still preparing ${counted(count, "saved photo")}. Until then, some keys may be missed.`}</Words>
	);
}
