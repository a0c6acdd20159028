import type { Ref } from "react";
import { View } from "react-native";
import { respelledTags } from "@/core/library/carry-edits";
import { newTagRule } from "@/core/library/fields";
import { tagsOf, withTag } from "@/core/library/key-form";
import { caseless, fold } from "@/core/text";
import { useTagsInUse } from "@/hooks/useKeyGrid";
import { type Draft, editDraft } from "@/stores/draft";
import { Chip } from "@/components/ui/Chip";
import { Field, type FieldInput } from "@/components/ui/Field";
import { Row } from "@/components/ui/Row";
import { Words } from "@/components/ui/Words";

const MOST_SUGGESTIONS = 8;

const isTagName = (name: string) => newTagRule.safeParse(name).success;

/** A key's tags as chips. Enter, a comma or a semicolon makes one; the library's own are offered. */
export function TagField({ draft, error, ref }: { draft: Draft; error?: string; ref: Ref<FieldInput> }) {
	const known = useTagsInUse() ?? [];
	const chosen = new Set(draft.tags.map(caseless));
	const suggestions = known
		.filter(({ name }) => !chosen.has(caseless(name)) && fold(name).includes(fold(draft.nextTag).trim()))
		.slice(0, MOST_SUGGESTIONS);

	const own = draft.saved?.tags ?? [];
	const knownAs = (name: string) => known.find((tag) => caseless(tag.name) === caseless(name));

	/** Retyping one of the key's own tags corrects its capitals. Any other takes the library's spelling. */
	const spell = (name: string) =>
		own.some((other) => caseless(other) === caseless(name)) ? name : (knownAs(name)?.name ?? name);

	function add(names: string[], nextTag = "") {
		editDraft(draft.id, ({ tags }) => ({ tags: names.map(spell).reduce(withTag, tags), nextTag }));
	}

	function type(text: string) {
		const parts = text.split(/[,;]/);
		const finished = parts.slice(0, -1).filter((name) => name.trim());
		if (finished.every(isTagName)) add(finished, parts[parts.length - 1].trimStart());
		else add([], text);
	}

	return (
		<View>
			<Field
				ref={ref}
				label="Tags"
				value={draft.nextTag}
				error={error}
				onChangeText={type}
				onSubmitEditing={() => isTagName(draft.nextTag) && add([draft.nextTag])}
				autoCapitalize="none"
				submitBehavior="submit"
			/>
			<Row>
				{draft.tags.map((name) => (
					<Chip
						key={name}
						on
						color={knownAs(name)?.color}
						onPress={() => editDraft(draft.id, ({ tags }) => ({ tags: tags.filter((other) => other !== name) }))}
					>
						{name}
					</Chip>
				))}
				{suggestions.map(({ id, name, color }) => (
					<Chip key={id} on={false} color={color} onPress={() => add([name])}>
						{name}
					</Chip>
				))}
			</Row>
			{respelledTags(own, tagsOf(draft)).map((name) => (
				<Words key={name} size="small" muted>{`Saving spells it "${name}" on every key.`}</Words>
			))}
		</View>
	);
}
