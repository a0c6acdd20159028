import { Stack } from "expo-router";
import { useColors } from "./theme";

export function Routes() {
	const { ground } = useColors();
	return <Stack screenOptions={{ headerShown: false, animation: "none", contentStyle: { backgroundColor: ground } }} />;
}
