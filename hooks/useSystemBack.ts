import { router } from "expo-router";
import { NavigationContext } from "expo-router/react-navigation";
import { useContext, useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** A screen opened by a link has nothing behind it, so it leads to Library. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

/** Takes over Android's back button while this screen is the one in front. */
export function useSystemBack(onBack?: (() => void) | null) {
	const screen = useContext(NavigationContext);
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
