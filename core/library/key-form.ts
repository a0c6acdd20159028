import { caseless } from "@/core/text";
import type { KeyDraft } from "./edit-keys";
import { type KeyFields, keyFieldsRule, LIMITS } from "./fields";
import type { Photo } from "./model";

/** A key as it is being typed. */
export interface KeyForm {
	id: string;
	label: string;
	code: string;
	quantity: string;
	tags: string[];
	/** Still in the tag field. It is saved too, so that nobody has to press Enter first. */
	nextTag: string;
	notes: string;
	photos: Photo[];
	primaryPhotoId: string | null;
}

type FormErrors = Partial<Record<keyof KeyFields | "photos", string>>;

export function formOf({
	id,
	photos = [],
	primaryPhotoId = null,
	...fields
}: Partial<KeyDraft> & { id: string }): KeyForm {
	return {
		id,
		label: fields.label ?? "",
		code: fields.code ?? "",
		quantity: String(fields.quantity ?? 1),
		tags: fields.tags ?? [],
		nextTag: "",
		notes: fields.notes ?? "",
		photos,
		primaryPhotoId,
	};
}

/** Adds a tag. One that is there already takes the new spelling, which is how its capitals are corrected. */
export function withTag(tags: string[], typed: string): string[] {
	const name = typed.trim();
	const place = tags.findIndex((other) => caseless(other) === caseless(name));
	return place < 0 ? [...tags, name] : tags.map((other, index) => (index === place ? name : other));
}

export const tagsOf = ({ tags, nextTag }: KeyForm) => (nextTag.trim() ? withTag(tags, nextTag) : tags);

export function readForm(form: KeyForm): { draft: KeyDraft | null; errors: FormErrors } {
	const checked = keyFieldsRule.safeParse({
		...form,
		quantity: /^\s*\d+\s*$/.test(form.quantity) ? Number(form.quantity) : NaN,
		tags: tagsOf(form),
	});
	if (!checked.success) {
		return {
			draft: null,
			errors: Object.fromEntries(checked.error.issues.map(({ path, message }) => [path[0], message])),
		};
	}
	const { id, photos, primaryPhotoId } = form;
	// The key may have gained photos while its draft waited.
	const extra = photos.length - LIMITS.photos;
	if (extra > 0) return { draft: null, errors: { photos: `A key holds ${LIMITS.photos} photos. Remove ${extra}.` } };
	return { draft: { ...checked.data, id, photos, primaryPhotoId }, errors: {} };
}
