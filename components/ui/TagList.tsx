import { StyleSheet, View } from "react-native";
import type { Tag } from "@/core/library/model";
import { Row } from "./Row";
import { TagDot } from "./TagDot";
import { Words } from "./Words";

export function TagList({ tags }: { tags: Tag[] }) {
	if (tags.length === 0) return null;
	return (
		<Row>
			{tags.map(({ id, name, color }) => (
				<View key={id} style={styles.tag}>
					<TagDot color={color} />
					<Words>{name}</Words>
				</View>
			))}
		</Row>
	);
}

const styles = StyleSheet.create({
	tag: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
});
