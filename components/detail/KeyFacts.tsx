import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { KeyDetails } from "@/core/library/browse";
import { LIMITS } from "@/core/library/fields";
import { copyText } from "@/device/clipboard";
import { useAction } from "@/hooks/useAction";
import { Fact } from "./Fact";
import { IconAction } from "@/components/ui/IconAction";
import { NoneOnHand } from "@/components/ui/NoneOnHand";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { TagDot } from "@/components/ui/TagDot";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

export function KeyFacts({ details, onStep }: { details: KeyDetails; onStep(step: number): void }) {
	const { code, quantity, tags, notes } = details;
	const { run, error } = useAction();
	const [copied, setCopied] = useState<string>();
	return (
		<>
			{code && (
				<Fact name="Code">
					<Row style={styles.apart}>
						<Words size="input">{code}</Words>
						<TextAction size="title" onPress={() => run(() => copyText(code).then(() => setCopied(code)))}>
							Copy code
						</TextAction>
					</Row>
					<Notice message={error ?? (copied === code ? "Copied." : null)} />
				</Fact>
			)}
			<Fact name="Quantity">
				<Row style={styles.apart}>
					<Words size="input" aria-live="polite" testID="quantity">
						{quantity}
					</Words>
					<Row>
						<IconAction icon="remove" label="One fewer" repeats disabled={quantity === 0} onPress={() => onStep(-1)} />
						<IconAction
							icon="add"
							label="One more"
							repeats
							disabled={quantity === LIMITS.quantity}
							onPress={() => onStep(1)}
						/>
					</Row>
				</Row>
				{quantity === 0 && <NoneOnHand />}
			</Fact>
			{tags.length > 0 && (
				<Fact name="Tags">
					<Row>
						{tags.map(({ id, name, color }) => (
							<View key={id} style={styles.tag}>
								<TagDot color={color} />
								<Words>{name}</Words>
							</View>
						))}
					</Row>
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

const styles = StyleSheet.create({
	apart: { justifyContent: "space-between" },
	tag: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
});
