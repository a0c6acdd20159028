import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { logError } from "@/core/error-log";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";

/** In place of a screen that threw, which would otherwise close the app. The lock may be on, so it quotes nothing. */
export function Crash({ error, retry }: ErrorBoundaryProps) {
	useEffect(() => logError("draw a screen", error), [error]);
	return (
		<Screen title="Something went wrong" onBack={null}>
			<Notice message="This screen could not be shown. Your saved keys are still here." />
			<TextAction onPress={retry}>Try again</TextAction>
		</Screen>
	);
}
