import type { ReactNode } from "react";
import { KeyboardAvoidingView, Platform, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { goBack, useSystemBack } from "@/hooks/useSystemBack";
import type { IconActionProps } from "./IconAction";
import { Scroller } from "./Scroller";
import { SPACE, useColors } from "./theme";
import { TopBar } from "./TopBar";
import { UndoBar } from "./UndoBar";

interface Props {
	title: string;
	wholeTitle?: boolean;
	/** Replaces what the chevron and Android's back button do; null hides the chevron. */
	onBack?: (() => void) | null;
	action?: IconActionProps | false;
	/** Hands the whole area to a list or the camera, with no margins or scrolling. */
	bare?: boolean;
	/** Stays under the top bar however far the rest has scrolled. */
	pinned?: ReactNode;
	/** Stays at the bottom, above the keyboard. */
	footer?: ReactNode;
	/** A Sheet. While one is up, the rest cannot be reached. */
	sheet?: ReactNode;
	children?: ReactNode;
}

export function Screen({ title, wholeTitle, onBack, action, bare, pinned, footer, sheet, children }: Props) {
	const { ground } = useColors();
	const covered = Boolean(sheet);
	useSystemBack(covered ? null : onBack);
	// Padding only makes room, and leaves a field of several lines under the iOS keyboard. Insets also scroll to the caret.
	const insets = Platform.OS === "ios" && !bare && !footer && !covered;
	return (
		<SafeAreaView style={[styles.fill, { backgroundColor: ground }]}>
			<KeyboardAvoidingView behavior="padding" enabled={!insets} style={styles.fill}>
				<View aria-hidden={covered} {...(covered && { inert: true })} style={styles.fill}>
					<TopBar
						title={title}
						wholeTitle={wholeTitle}
						onBack={onBack === null ? undefined : (onBack ?? goBack)}
						action={action}
					/>
					{pinned ? <View style={styles.pinned}>{pinned}</View> : null}
					{bare ? (
						<View style={styles.fill}>{children}</View>
					) : (
						<Scroller automaticallyAdjustKeyboardInsets={insets} contentContainerStyle={styles.content}>
							{children}
						</Scroller>
					)}
					{!covered && <UndoBar />}
					{footer}
				</View>
				{sheet}
			</KeyboardAvoidingView>
		</SafeAreaView>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	pinned: { paddingHorizontal: SPACE.margin, paddingBottom: SPACE.item },
	content: {
		flexGrow: 1,
		gap: SPACE.section,
		paddingHorizontal: SPACE.margin,
		paddingTop: SPACE.item,
		paddingBottom: SPACE.section,
	},
});
