import Constants from "expo-constants";
import { router } from "expo-router";
import { LockSettings } from "@/components/settings/LockSettings";
import { ErrorLogLink } from "@/components/settings/ErrorLogLink";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { Toggle } from "@/components/ui/Toggle";
import { Words } from "@/components/ui/Words";
import { planName, planStatus } from "@/core/plans/describe";
import { usePlanActions } from "@/hooks/usePlanActions";
import { useEntitlement } from "@/stores/plan";
import { usePreferences } from "@/stores/preferences";

export default function SettingsRoute() {
	const { onlineAnalysis, lightScheme } = usePreferences();
	const entitlement = useEntitlement();
	const { restore, busy, message } = usePlanActions();
	return (
		<Screen title="Settings">
			<LockSettings />
			<Toggle on={onlineAnalysis} onChange={(on) => usePreferences.setState({ onlineAnalysis: on })}>
				Online analysis
			</Toggle>
			<Toggle on={lightScheme} onChange={(on) => usePreferences.setState({ lightScheme: on })}>
				Swap colours
			</Toggle>
			<TextAction onPress={() => router.push("/backup")}>Backup & Import</TextAction>
			<TextAction note={planStatus(entitlement)} onPress={() => router.push("/plans")}>
				{planName(entitlement)}
			</TextAction>
			<TextAction disabled={busy} onPress={restore}>
				Restore purchase
			</TextAction>
			<Notice message={message} />
			<ErrorLogLink />
			<TextAction onPress={() => router.push("/delete-all-data")}>Delete all data</TextAction>
			<Words size="small" muted>
				Key Library {Constants.expoConfig?.version}
			</Words>
		</Screen>
	);
}
