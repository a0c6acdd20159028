import { useRef, useState } from "react";
import { readForm } from "@/core/library/key-form";
import { useDraftActions } from "@/hooks/useDraftActions";
import { useSaveDraft } from "@/hooks/useSaveDraft";
import { goBack } from "@/hooks/useSystemBack";
import { type Draft, editDraft } from "@/stores/draft";
import { DiscardSheet } from "./DiscardSheet";
import { DraftPhotos } from "./DraftPhotos";
import { DuplicatesSheet } from "./DuplicatesSheet";
import { Field, type FieldInput } from "@/components/ui/Field";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TagField } from "./TagField";

export function KeyEditor({ draft }: { draft: Draft }) {
	const { draft: key, errors } = readForm(draft);
	const isNew = !draft.saved;
	const saving = useSaveDraft(draft);
	const { discard } = useDraftActions();
	const [leaving, setLeaving] = useState(false);
	const [labelVisited, setLabelVisited] = useState(!isNew);
	const codeInput = useRef<FieldInput>(null);
	const quantityInput = useRef<FieldInput>(null);
	const tagInput = useRef<FieldInput>(null);

	const bind = (name: "label" | "code" | "quantity" | "notes") => ({
		value: draft[name],
		error: errors[name],
		onChangeText: (text: string) => editDraft(draft.id, { [name]: text }),
	});

	function leave() {
		if (draft.edited) return setLeaving(true);
		goBack();
		discard(draft.id);
	}

	const problem = errors.photos ?? saving.error;
	const sheet = leaving ? (
		<DiscardSheet draftId={draft.id} onStay={() => setLeaving(false)} />
	) : (
		saving.doubt && <DuplicatesSheet doubt={saving.doubt} mergeable={isNew} saving={saving} />
	);

	return (
		<Screen
			title={isNew ? "New key" : "Edit key"}
			onBack={leave}
			action={key !== null && { icon: "check", label: "Save", onPress: () => saving.save(key) }}
			sheet={sheet}
			pinned={problem && !sheet && <Notice message={problem} />}
		>
			<Field
				label="Label"
				required
				{...bind("label")}
				error={labelVisited || draft.label ? errors.label : null}
				autoFocus={isNew}
				enterKeyHint="next"
				submitBehavior="submit"
				onBlur={() => setLabelVisited(true)}
				onSubmitEditing={() => codeInput.current?.focus()}
			/>
			<Field
				ref={codeInput}
				label="Code"
				{...bind("code")}
				autoCapitalize="characters"
				autoCorrect={false}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => quantityInput.current?.focus()}
			/>
			<Field
				ref={quantityInput}
				label="Quantity"
				{...bind("quantity")}
				inputMode="numeric"
				selectTextOnFocus
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => tagInput.current?.focus()}
			/>
			<TagField ref={tagInput} draft={draft} error={errors.tags} />
			<Field label="Location and notes" {...bind("notes")} multiline />
			<DraftPhotos draft={draft} />
		</Screen>
	);
}
