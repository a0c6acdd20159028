import { Stack } from "expo-router";
import { useBackgroundWork } from "@/hooks/useBackgroundWork";
import { useColors } from "@/components/ui/theme";

export function Routes() {
	const { ground } = useColors();
	useBackgroundWork();
	return <Stack screenOptions={{ headerShown: false, animation: "none", contentStyle: { backgroundColor: ground } }} />;
}
