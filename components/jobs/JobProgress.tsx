import { Meter } from "@/components/ui/Meter";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

interface Props {
	label: string;
	fraction: number;
	/** Absent once the job can no longer be stopped. */
	onCancel?(): void;
}

export function JobProgress({ label, fraction, onCancel }: Props) {
	return (
		<>
			<Words aria-live="polite">{label}</Words>
			<Meter label={label} fraction={fraction} />
			{onCancel && <TextAction onPress={onCancel}>Cancel</TextAction>}
		</>
	);
}
