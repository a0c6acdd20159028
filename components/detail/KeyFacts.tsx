import { useState } from "react";
import type { KeyDetails } from "@/core/library/browse";
import { copyText } from "@/device/clipboard";
import { useAction } from "@/hooks/useAction";
import { Fact } from "./Fact";
import { CountStepper } from "@/components/ui/CountStepper";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { TagList } from "@/components/ui/TagList";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

export function KeyFacts({ details }: { details: KeyDetails }) {
	const { id, code, quantity, tags, notes } = details;
	const { run, error } = useAction();
	const [copied, setCopied] = useState<string>();
	return (
		<>
			{code && (
				<Fact name="Code">
					<Row apart>
						<Words size="input">{code}</Words>
						<TextAction size="title" onPress={() => run(() => copyText(code).then(() => setCopied(code)))}>
							Copy code
						</TextAction>
					</Row>
					<Notice message={error ?? (copied === code ? "Copied." : null)} />
				</Fact>
			)}
			<Fact name="Quantity">
				<CountStepper keyId={id} quantity={quantity} />
			</Fact>
			{tags.length > 0 && (
				<Fact name="Tags">
					<TagList tags={tags} />
				</Fact>
			)}
			{notes && (
				<Fact name="Location and notes">
					<Words selectable>{notes}</Words>
				</Fact>
			)}
		</>
	);
}
