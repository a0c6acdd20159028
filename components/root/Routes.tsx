import { Stack } from "expo-router";
import { useBackgroundWork } from "@/hooks/useBackgroundWork";
import { useColors } from "@/components/ui/theme";

// From iOS 26 a swipe anywhere would go back, across the carousel too. This keeps it to the edge.
const SCREENS = { headerShown: false, animation: "none", fullScreenGestureEnabled: false } as const;

export function Routes() {
	const { ground } = useColors();
	useBackgroundWork();
	return <Stack screenOptions={{ ...SCREENS, contentStyle: { backgroundColor: ground } }} />;
}
