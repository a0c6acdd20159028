import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { LibraryGate } from "@/components/root/LibraryGate";
import { LockGate } from "@/components/root/LockGate";
import { Routes } from "@/components/root/Routes";
import { DoubleTapGuard } from "@/components/ui/DoubleTapGuard";
import { FONT, useColors } from "@/components/ui/theme";
import { startErrorLog } from "@/stores/error-log";
import { queryClient } from "@/stores/queries";

export { Crash as ErrorBoundary } from "@/components/root/Crash";

startErrorLog();

export default function Layout() {
	const { ground } = useColors();
	const [fontsReady, fontError] = useFonts({
		[FONT]: require("@/assets/fonts/PublicSans-Regular.ttf"),
		...MaterialIcons.font,
	});
	useEffect(() => void setBackgroundColorAsync(ground), [ground]);

	return (
		<GestureHandlerRootView style={[styles.root, { backgroundColor: ground }]}>
			<StatusBar hidden />
			<QueryClientProvider client={queryClient}>
				<LibraryGate>
					{(fontsReady || fontError) && (
						<LockGate>
							<Routes />
						</LockGate>
					)}
				</LibraryGate>
			</QueryClientProvider>
			<DoubleTapGuard />
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1 },
});
