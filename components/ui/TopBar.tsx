import { StyleSheet, View } from "react-native";
import { IconAction, type IconActionProps } from "./IconAction";
import { SPACE, TOUCH_TARGET } from "./theme";
import { Words } from "./Words";

interface Props {
	title: string;
	/** For a title that is the user's own text and must be read to its end: it takes more lines. */
	wholeTitle?: boolean;
	onBack?: () => void;
	action?: IconActionProps | false;
}

export function TopBar({ title, wholeTitle, onBack, action }: Props) {
	return (
		<View style={styles.bar}>
			<View style={styles.end}>{onBack && <IconAction icon="arrow-back-ios-new" label="Back" onPress={onBack} />}</View>
			<Words
				role="heading"
				size="title"
				numberOfLines={wholeTitle ? undefined : 1}
				adjustsFontSizeToFit={!wholeTitle}
				style={styles.title}
			>
				{title}
			</Words>
			<View style={styles.end}>{action && <IconAction {...action} />}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", alignItems: "center", minHeight: 52, paddingHorizontal: 12 },
	end: { width: TOUCH_TARGET },
	title: { flex: 1, textAlign: "center", paddingVertical: SPACE.tight },
});
