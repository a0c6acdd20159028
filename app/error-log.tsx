import { useState } from "react";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";
import { copyText } from "@/device/clipboard";
import { useAction } from "@/hooks/useAction";
import { useErrorLog } from "@/hooks/useErrorLog";

export default function ErrorLogRoute() {
	const log = useErrorLog();
	const { run, error } = useAction();
	const [copied, setCopied] = useState(false);
	return (
		<Screen title="Error log">
			<Words>
				Unexpected errors, for a bug report. The log stays on this device, and holds nothing about your keys.
			</Words>
			{log ? (
				<TextAction onPress={() => run(() => copyText(log).then(() => setCopied(true)))}>Copy log</TextAction>
			) : null}
			<Notice message={error ?? (copied ? "Copied." : null)} />
			<Words size="small" muted>
				{log === "" ? "No errors." : log}
			</Words>
		</Screen>
	);
}
