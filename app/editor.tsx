import { Redirect, useIsFocused, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { KeyEditor } from "@/components/editor/KeyEditor";
import { useDrafts } from "@/stores/draft";

export default function Editor() {
	const { draft: id } = useLocalSearchParams<{ draft: string }>();
	const draft = useDrafts((drafts) => drafts[id]);
	const inFront = useIsFocused();
	// A link or a reload arrives with no draft. One that goes later was saved, and the editor is already leaving.
	const [arrivedEmpty] = useState(!draft);
	if (draft) return <KeyEditor draft={draft} />;
	return arrivedEmpty && inFront ? <Redirect href="/" /> : null;
}
