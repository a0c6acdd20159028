import type { KeyDraft } from "./edit-keys";
import { type KeyFields, keyFieldsRule } from "./fields";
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

type FormErrors = Partial<Record<keyof KeyFields, string>>;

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

export function readForm(form: KeyForm): { draft: KeyDraft | null; errors: FormErrors } {
	const checked = keyFieldsRule.safeParse({
		...form,
		quantity: /^\s*\d+\s*$/.test(form.quantity) ? Number(form.quantity) : NaN,
		tags: form.nextTag.trim() ? [...form.tags, form.nextTag] : form.tags,
	});
	if (!checked.success) {
		return {
			draft: null,
			errors: Object.fromEntries(checked.error.issues.map(({ path, message }) => [path[0], message])),
		};
	}
	const { id, photos, primaryPhotoId } = form;
	return { draft: { ...checked.data, id, photos, primaryPhotoId }, errors: {} };
}
