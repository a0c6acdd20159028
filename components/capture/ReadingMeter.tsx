import { Meter } from "@/components/ui/Meter";
import { Words } from "@/components/ui/Words";

export function ReadingMeter({ progress }: { progress: number }) {
	return (
		<>
			<Words>Reading the key</Words>
			<Meter label="Reading the key" fraction={progress} />
		</>
	);
}
