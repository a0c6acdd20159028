import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { View } from "react-native";
import { TIMEOUTS_MIN, timeoutName } from "@/core/lock/rules";
import { askBiometrics, hasBiometrics } from "@/device/biometrics";
import { useAction } from "@/hooks/useAction";
import { lock, useLock } from "@/stores/lock";
import { Chip } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { TextAction } from "@/components/ui/TextAction";
import { Toggle } from "@/components/ui/Toggle";
import { Words } from "@/components/ui/Words";

async function setBiometrics(biometrics: boolean) {
	if (!biometrics || (await askBiometrics())) await lock.setOptions({ biometrics });
}

export function LockSettings() {
	const options = useLock((state) => state.options);
	const { data: enrolled } = useQuery({ queryKey: ["biometrics"], queryFn: hasBiometrics, staleTime: 0 });
	const { run, error } = useAction();
	return (
		<>
			<Toggle on={options !== null} onChange={(on) => router.push(on ? "/lock/turn-on" : "/lock/turn-off")}>
				App lock
			</Toggle>
			{options && (
				<>
					{(enrolled || options.biometrics) && (
						<Toggle on={options.biometrics} onChange={(on) => run(() => setBiometrics(on))}>
							Biometrics
						</Toggle>
					)}
					<View role="radiogroup" aria-label="Lock timeout">
						<Words size="small" muted>
							Lock timeout
						</Words>
						<Row>
							{TIMEOUTS_MIN.map((lockTimeoutMin) => (
								<Chip
									key={lockTimeoutMin}
									role="radio"
									on={lockTimeoutMin === options.lockTimeoutMin}
									onPress={() => run(() => lock.setOptions({ lockTimeoutMin }))}
								>
									{timeoutName(lockTimeoutMin)}
								</Chip>
							))}
						</Row>
					</View>
					<Notice message={error} />
					<TextAction onPress={() => router.push("/lock/change-pin")}>Change PIN</TextAction>
				</>
			)}
		</>
	);
}
