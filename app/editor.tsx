import { Redirect, useIsFocused, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { KeyEditor } from "@/components/editor/KeyEditor";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { keyGone } from "@/core/library/edit-keys";
import { useDrafts } from "@/stores/draft";

export default function Editor() {
	const { draft: id } = useLocalSearchParams<{ draft: string }>();
	const draft = useDrafts((drafts) => drafts[id]);
	const inFront = useIsFocused();
	// A link or a reload arrives with no draft. One that goes later was saved, and the editor is already leaving.
	const [arrivedEmpty] = useState(!draft);
	if (!draft) return arrivedEmpty && inFront ? <Redirect href="/" /> : null;
	if (!draft.keyGone) return <KeyEditor draft={draft} />;
	return (
		<Screen title="Edit key">
			<Notice message={keyGone().message} />
		</Screen>
	);
}
