import type { ReactNode } from "react";
import type { MeasuredPhoto } from "@/core/library/new-photo";
import { Notice } from "@/components/ui/Notice";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";
import { DOUBTS, PICTURE_ONLY } from "./advice";
import { OutlinedPhoto } from "./OutlinedPhoto";

interface Props {
	shot: MeasuredPhoto;
	keepLabel?: string;
	onKeep(): void;
	onRetake(): void;
	/** Absent once the key has all the photos that it can hold. */
	onAnother?: () => void;
	children?: ReactNode;
}

export function ShotReview({ shot, keepLabel = "Continue", onKeep, onRetake, onAnother, children }: Props) {
	const { photo, reading } = shot;
	const doubt = reading.ok && reading.doubt;
	const retake = <TextAction onPress={onRetake}>Retake</TextAction>;
	return (
		<>
			<OutlinedPhoto path={photo.path} size={photo} readings={[reading]} tallest={0.9} />
			{doubt ? (
				<Notice message={DOUBTS[doubt]} />
			) : (
				<Words>{reading.ok ? "Key found. Retake if the line strays from its cuts." : PICTURE_ONLY}</Words>
			)}
			{doubt && retake}
			<TextAction onPress={onKeep}>{keepLabel}</TextAction>
			{onAnother && <TextAction onPress={onAnother}>Add another photo</TextAction>}
			{!doubt && retake}
			{children}
		</>
	);
}
