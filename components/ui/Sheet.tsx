import { type ReactNode, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSystemBack } from "@/hooks/useSystemBack";
import { Scroller } from "./Scroller";
import { Tap } from "./Tap";
import { SPACE, useColors } from "./theme";
import { TopBar } from "./TopBar";
import { UndoBar } from "./UndoBar";

interface Props {
	title: string;
	onClose(): void;
	children: ReactNode;
}

/** Goes in a Screen's `sheet`. It is part of the screen, not a window, so the lock and the app switcher cover it. */
export function Sheet({ title, onClose, children }: Props) {
	const colors = useColors();
	useSystemBack(onClose);
	useEffect(() => Keyboard.dismiss(), []);
	return (
		<View style={styles.cover}>
			<Tap
				role="none"
				aria-hidden
				tabIndex={-1}
				onPress={onClose}
				style={[StyleSheet.absoluteFill, styles.veil, { backgroundColor: colors.ground }]}
			/>
			<View
				role="dialog"
				aria-modal
				aria-label={title}
				style={[styles.sheet, { backgroundColor: colors.ground, borderColor: colors.ink }]}
			>
				<TopBar title={title} action={{ icon: "close", label: "Close", onPress: onClose }} />
				<Scroller contentContainerStyle={styles.content}>{children}</Scroller>
				<UndoBar />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	cover: { position: "absolute", inset: 0, justifyContent: "flex-end" },
	veil: { opacity: 0.75 },
	sheet: { maxHeight: "92%", borderTopWidth: 1 },
	content: { gap: SPACE.item, paddingHorizontal: SPACE.margin, paddingBottom: SPACE.section },
});
