import { type Change, keepMine, lineAbout } from "@/core/changes";
import type { DatedTag } from "@/core/library/copy";
import { nextUpdatedAt } from "@/core/library/model";
import { caseless } from "@/core/text";
import type { MergeOptions } from "./plan";

// The later correction wins. Without one, small letters win over capitals, on both devices.
const rankOf = ({ renamedAt, name, color }: DatedTag) => [renamedAt ?? "", name, color].join("\0");

/** Tags are the same when their names are. A new one keeps its id, unless a tag of another name has it. */
export function joinTags(ours: DatedTag[], theirs: DatedTag[], { chosen, now, newId }: MergeOptions) {
	const byName = new Map(ours.map((tag) => [caseless(tag.name), tag]));
	const takenIds = new Set(ours.map((tag) => tag.id));
	const matchedIds = new Map<string, string>();
	for (const tag of theirs) {
		const match = byName.get(caseless(tag.name)) ?? { ...tag, id: takenIds.has(tag.id) ? newId() : tag.id };
		byName.set(caseless(tag.name), rankOf(tag) > rankOf(match) ? { ...tag, id: match.id } : match);
		matchedIds.set(tag.id, match.id);
	}

	const changes: Change[] = [];
	for (const tag of ours) {
		const { name, renamedAt } = byName.get(caseless(tag.name)) ?? tag;
		if (name === tag.name) continue;
		const id = `${tag.id} spelling`;
		changes.push({ id, text: lineAbout(`Tag "${tag.name}"`, `now spelt "${name}"`), choices: [keepMine(id)] });
		if (!chosen.has(id)) continue;
		byName.set(caseless(name), { ...tag, renamedAt: nextUpdatedAt(renamedAt ?? now.toISOString(), now) });
	}

	return {
		tags: [...byName.values()],
		changes,
		/** Our ids for a key's tags in the backup. */
		tagIdsOf: (tagIds: string[]) => [...new Set(tagIds.flatMap((id) => matchedIds.get(id) ?? []))],
	};
}
