import { caseless } from "@/core/text";
import type { Tag } from "./model";

// Mid tones, which show as a dot on black and on white.
const TAG_COLORS = ["#4C9A2A", "#D9822B", "#3B82D6", "#C7488F", "#B39B00", "#2A9D9A", "#8B66D9", "#D64545"];

/** Turns tag names into ids, and collects the tags that had to be made on the way. */
export function createTagResolver(existing: Tag[], newId: () => string) {
	const byName = new Map(existing.map((tag) => [caseless(tag.name), tag]));
	const created: Tag[] = [];

	function idOf(name: string): string {
		let tag = byName.get(caseless(name));
		if (!tag) {
			tag = { id: newId(), name, color: TAG_COLORS[byName.size % TAG_COLORS.length] };
			byName.set(caseless(name), tag);
			created.push(tag);
		}
		return tag.id;
	}

	return { idOf, created };
}

/** Gives the function that looks up a key's tags, in the key's order. */
export function tagFinder(tags: Tag[]) {
	const byId = new Map(tags.map((tag) => [tag.id, tag]));
	return (tagIds: string[]) => tagIds.flatMap((id) => byId.get(id) ?? []);
}
