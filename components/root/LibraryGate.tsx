import { type ReactNode, useEffect } from "react";
import { openDeviceLibrary, useOpenLibrary } from "@/stores/library";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";

/** Shows its children once the library is open. */
export function LibraryGate({ children }: { children: ReactNode }) {
	const { library, error } = useOpenLibrary();
	useEffect(() => void openDeviceLibrary(), []);
	if (library) return children;
	if (!error) return null;
	return (
		<Screen title="Cannot open the library" onBack={null}>
			<Notice message={error} />
			<TextAction onPress={openDeviceLibrary}>Try again</TextAction>
		</Screen>
	);
}
