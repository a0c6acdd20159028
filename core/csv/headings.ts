import { type Topic, topicsOf } from "./vocabulary";

export const FIELD_NAMES = ["label", "code", "quantity", "tags", "notes"] as const;

export type FieldName = (typeof FIELD_NAMES)[number];

/** What a column's values must look like. */
export type Look = "counts" | "codes" | "words" | "names";

/** One thing that a heading may stand for. */
export interface Meaning {
	field: FieldName;
	/** Of the columns that could feed a field, the lowest does. */
	rank: number;
	/** Set where the heading alone leaves a doubt. */
	needs?: Look;
}

/** The field that a heading names in the app's own word, as its exports do. */
export const ownFieldOf = (heading: string) =>
	FIELD_NAMES.find((field) => field === heading.toLowerCase().replace(/[\s:*]/g, ""));

/** From the widest to the narrowest. */
export const PLACES = ["site", "unit", "place", "room", "door"] as const;

/** A word that is not known may change everything, so such a heading ranks this far behind. */
export const DOUBT = 10;

/** After even a heading that is only partly understood. */
export const LAST = 19;

const means = (field: FieldName, rank: number, needs?: Look): Meaning => ({ field, rank, needs });

export function meaningsOf(heading: string): Meaning[] {
	const own = ownFieldOf(heading);
	if (own) return [means(own, 0)];
	const topics = topicsOf(heading);
	const doubt = topics.includes(null) ? DOUBT : 0;
	return meaningsOfTopics(heading, topics).map((meaning) => ({ ...meaning, rank: meaning.rank + doubt }));
}

function meaningsOfTopics(heading: string, topics: (Topic | null)[]): Meaning[] {
	const has = (...some: Topic[]) => some.some((topic) => topics.includes(topic));
	const isAbout = (...some: Topic[]) => topics.length > 0 && topics.every((topic) => topic && some.includes(topic));
	const ofKey = has("key", "keys");

	if (has("notes") && !has("name", "description", "nombre")) {
		return ofKey || has(...PLACES) ? [means("notes", 2), means("label", LAST, "words")] : [means("notes", 1)];
	}
	if (has("details")) return [means("notes", 2), means("label", LAST, "names")];
	if (has("person", "receipt")) return [];

	// "Set no." and "Copy ID" tell copies apart, and count nothing.
	if (has("count") && ["number", "code"].includes(topics[topics.length - 1] ?? ""))
		return [means("code", 6.5, "codes")];
	// "No. of keys" is a count, and "Key no." a code.
	const numberFirst = topics[0] === "number" || topics[0] === "nombre";
	if (has("gone")) return ofKey && !has("count") ? [means("code", LAST, "codes"), means("label", LAST, "words")] : [];
	if (has("count", "some") || (numberFirst && has("keys")) || (has("onHand", "total") && !has("code", "tag"))) {
		if (has("count") && !has("some", "other", ...PLACES) && !has("key")) {
			return [means("quantity", has("total") ? 3 : has("onHand") ? 2 : 1)];
		}
		const rank = has("some") ? LAST : has("other", ...PLACES) ? 5 : has("total") ? 3 : has("onHand") ? 2 : 1;
		// "Key issued" and "Keys held" may as well list which.
		const which = ofKey || has("number") ? [means("code", 8, "codes"), means("label", LAST, "words")] : [];
		return [means("quantity", rank, "counts"), ...which];
	}
	if (has("other")) {
		// "Keys in cabinet" and "Number in safe" count, and "Hook/Key no." names.
		const named = has("number") ? [means("code", LAST, "codes")] : [];
		return has("keys") || (numberFirst && /\b(in|on)\b/i.test(heading))
			? [means("quantity", 5, "counts")]
			: ofKey
				? named
				: [];
	}
	// "Units" and "Pièces" are places only when they hold no counts.
	if (has("pieces")) return [means("quantity", 4, "counts"), means("label", 6, "words")];

	if (has("category")) return [means("tags", 2)];
	if (has("type")) return [means("label", LAST, "names"), means("tags", LAST + 0.5)];

	const numbered = has("number", "code", "stamp");
	if (numbered && ofKey) {
		return [means("code", has("number") ? 1 : has("code") ? 2 : 3)];
	}
	if (has("tag")) {
		if (!isAbout("tag")) return [means("code", 4, numbered ? undefined : "codes"), means("label", 2, "words")];
		return [means("code", 4, "codes"), means("tags", 5), means("label", 4.5, "words")];
	}

	const named = has("name", "nombre", "description");
	if (has("purpose", "door") && !has("code")) return [means("label", numbered ? 5 : 3)];
	if (has("room", "unit", "site")) {
		const rank = has("room") ? (named ? 4 : 5) : has("unit") ? 6 : 8;
		return [means("label", rank + (has("code") ? 0.5 : 0))];
	}
	if (has("place")) return [ofKey ? means("label", LAST, "names") : means("label", 7), means("notes", 3)];
	if (named && !has("stamp", "code")) {
		const label = means("label", has("description") ? 2 : 1, has("nombre") ? "words" : undefined);
		return has("nombre") ? [label, means("quantity", 4, "counts")] : [label];
	}
	if (has("lock", "door", "purpose")) {
		return numbered ? [means("code", 7)] : [means("label", 6.5, "words"), means("code", 7, "codes")];
	}
	if (has("stamp")) return [means("code", 3)];
	if (has("code")) return [means("code", 5)];
	if (has("number"))
		return isAbout("number") ? [means("code", 6), means("quantity", 7, "counts")] : [means("code", 6, "codes")];
	if (has("item")) return [means("label", 2.5, "words"), means("code", 8, "codes")];
	if (has("keys")) return [means("quantity", 4, "counts"), means("code", 4, "codes"), means("label", 3.5, "words")];
	if (has("key")) return [means("code", 4, "codes"), means("quantity", 7, "counts"), means("label", 1.5, "words")];
	return [];
}
