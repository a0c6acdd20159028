import { router } from "expo-router";
import { useErrorLog } from "@/hooks/useErrorLog";
import { TextAction } from "@/components/ui/TextAction";

export function ErrorLogLink() {
	return useErrorLog() ? <TextAction onPress={() => router.push("/error-log")}>Error log</TextAction> : null;
}
