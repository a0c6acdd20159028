import type { MeasuredPhoto } from "@/core/library/measure-photos";
import { PICTURE_ONLY, REFUSAL_ADVICE } from "./advice";
import { Notice } from "@/components/ui/Notice";
import { OutlinedPhoto } from "./OutlinedPhoto";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

interface Props {
	shot: MeasuredPhoto;
	onKeep(): void;
	onRetake(): void;
	/** Absent once the key has all the photos that it can hold. */
	onAnother?: () => void;
}

export function ShotReview({ shot, onKeep, onRetake, onAnother }: Props) {
	const retake = <TextAction onPress={onRetake}>Retake</TextAction>;
	return (
		<>
			<OutlinedPhoto {...shot} tallest={1.1} />
			{shot.reading.ok ? (
				<>
					<Words>Key found. Retake if the line strays from its cuts.</Words>
					<TextAction onPress={onKeep}>Continue</TextAction>
					{onAnother && <TextAction onPress={onAnother}>Add another photo</TextAction>}
					{retake}
				</>
			) : (
				<>
					<Notice message={REFUSAL_ADVICE[shot.reading.reason]} />
					{retake}
					<TextAction note={PICTURE_ONLY} onPress={onKeep}>
						Keep as a picture
					</TextAction>
				</>
			)}
		</>
	);
}
