import { useNetworkState } from "expo-network";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { MAX_FINGERPRINTS } from "@/core/analysis/contract";
import type { OnlineResult } from "@/core/analysis/deeper-analysis";
import type { MeasuredPhoto } from "@/core/library/new-photo";
import { analysisClient } from "@/device/analysis";
import { useOnlineAnalysis } from "@/hooks/useOnlineAnalysis";
import { usePlan } from "@/hooks/usePlan";
import { Notice } from "@/components/ui/Notice";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE } from "@/components/ui/theme";

const WHAT_IS_SENT =
	"Sends this photo and your keys' fingerprints, which describe their cuts. The server keeps nothing.";

interface Props {
	stray: MeasuredPhoto;
	signatureCount: number;
	onMatches(result: OnlineResult): void;
}

export function OnlineOffer({ stray, signatureCount, onMatches }: Props) {
	const { start, cancel, waiting, matches, error } = useOnlineAnalysis(stray, onMatches);
	const paidFor = usePlan().onlineAnalysis;
	// Undefined until the system has answered.
	const offline = useNetworkState().isInternetReachable === false;

	function note() {
		if (offline) return "Needs internet";
		if (!analysisClient) return "This copy of the app has no analysis server.";
		if (!paidFor) return `Needs Plus or Pro. ${WHAT_IS_SENT}`;
		if (signatureCount <= MAX_FINGERPRINTS) return WHAT_IS_SENT;
		return `${WHAT_IS_SENT} It can compare ${MAX_FINGERPRINTS} of your ${signatureCount} photos.`;
	}

	function press() {
		if (!paidFor) router.push({ pathname: "/plans", params: { need: "onlineAnalysis" } });
		else if (analysisClient) start(analysisClient);
	}

	if (matches?.length === 0) return <Notice message="Online analysis found no match." />;

	// The action stays where it is while waiting, so that a double tap cannot land on Cancel.
	return (
		<View style={styles.offer}>
			<TextAction size="title" note={note()} disabled={offline || !analysisClient || waiting} onPress={press}>
				Deeper analysis online
			</TextAction>
			<Notice message={waiting ? "Analysing online…" : error?.message} />
			{waiting && (
				<TextAction size="title" onPress={cancel}>
					Cancel
				</TextAction>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	offer: { gap: SPACE.item },
});
