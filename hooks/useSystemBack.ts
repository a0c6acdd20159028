import { router } from "expo-router";
import { NavigationContext } from "expo-router/react-navigation";
import { useContext, useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** A screen opened by a link has nothing behind it, so it leads to Library. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

/** Takes over Android's back button while this screen is the one in front, and turns off iOS's swipe. */
export function useSystemBack(onBack?: (() => void) | null) {
	const screen = useContext(NavigationContext);

	// The swipe cannot be taken over: it has removed the screen by the time the app hears of it.
	const stopsSwipe = Boolean(onBack) && Platform.OS === "ios";
	useEffect(() => {
		if (!stopsSwipe) return;
		screen?.setOptions({ gestureEnabled: false });
		return () => screen?.setOptions({ gestureEnabled: true });
	}, [stopsSwipe, screen]);

	useEffect(() => {
		if (!onBack || Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			if (screen && !screen.isFocused()) return false;
			onBack();
			return true;
		});
		return () => subscription.remove();
	}, [onBack, screen]);
}
