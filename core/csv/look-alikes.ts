import leven from "leven";
import type { KeyFields } from "@/core/library/fields";
import { caseless, fold } from "@/core/text";
import { groupBy } from "./group-by";
import type { KeyRow } from "./rows";

// Rows that have no key of exactly their label and code, and the keys that they may yet mean.

const SLIP_LETTERS = 2;
/** A row is compared with no more keys of one label or code than this, which keeps the time linear. */
const CROWD = 30;
const MOST_OFFERED = 3;

const plain = (text: string | null) => caseless(text ?? "").replace(/\s+/g, " ");
const unpadded = (text: string) => text.replace(/^0+(?=\d+$)/, "");
const numbersIn = (text: string) => text.match(/\d+/g)?.join() ?? "";

/** A spreadsheet turns 007 into 7. */
export const lostItsZeros = (saved: string | null, cell: string | null) =>
	saved !== null && saved !== cell && unpadded(saved) === cell;

const isSame = (saved: string | null, cell: string | null) => plain(saved) === plain(cell) || lostItsZeros(saved, cell);

const isSlip = (a: string, b: string) =>
	Math.abs(a.length - b.length) <= SLIP_LETTERS && numbersIn(a) === numbersIn(b) && leven(a, b) <= SLIP_LETTERS;

/** Gives the function that lists the keys whose name, as `nameOf` gives it, is that of some fields. */
function finderBy<Key extends KeyFields>(keys: Key[], nameOf: (fields: KeyFields) => string) {
	const groups = groupBy(keys, nameOf);
	groups.delete("");
	return (fields: KeyFields) => groups.get(nameOf(fields)) ?? [];
}

/** Pairs a row with a key that it plainly corrects or counts, if no other row or key could claim either. */
export function pairCorrections<Key extends KeyFields>(rows: KeyRow[], keys: Key[]): Map<KeyRow, Key> {
	if (keys.length === 0) return new Map();
	const withCode = finderBy(keys, ({ code }) => plain(code));
	const withPaddedCode = finderBy(keys, ({ code }) => unpadded(plain(code)));
	const withLabel = finderBy(keys, ({ label }) => unpadded(plain(label)));
	// The keys of a crowd are not looked at, so any of them may be claimed.
	const crowds = new Set<Key[]>();

	function claimsOf({ fields, given }: KeyRow): Key[] | null {
		const byCode = withCode(fields).length > 0 ? withCode(fields) : withPaddedCode(fields);
		const byLabel = given.label ? withLabel(fields) : [];
		const label = plain(fields.label);
		// Where many keys share the label, as "Front door", the code says enough; and the other way round.
		const [fewByCode, fewByLabel] = [byCode, byLabel].map((group) => (group.length > CROWD ? [] : group));
		const claims = new Set([
			...fewByCode.filter((key) => isSame(key.code, fields.code) && (!given.label || isSlip(plain(key.label), label))),
			...fewByLabel.filter(
				(key) => isSame(key.label, fields.label) && (!key.code || !fields.code || isSame(key.code, fields.code)),
			),
		]);
		const crowd =
			(!given.label && byCode.length > CROWD && byCode) || (!fields.code && byLabel.length > CROWD && byLabel);
		if (crowd) crowds.add(crowd);
		return crowd ? null : [...claims];
	}

	const claims = rows.map((row) => ({ row, keys: claimsOf(row) ?? [] }));
	const claimants = new Map<Key, number>();
	for (const group of [...claims.map(({ keys }) => keys), ...crowds]) {
		for (const key of group) claimants.set(key, (claimants.get(key) ?? 0) + 1);
	}
	return new Map(
		claims
			.filter(({ keys }) => keys.length === 1 && claimants.get(keys[0]) === 1)
			.map(({ row, keys }) => [row, keys[0]]),
	);
}

/** Gives the function that lists the keys with a row's code, its label, or a label a typing slip away. */
export function createLookAlikeFinder<Key extends KeyFields>(keys: Key[]): (row: KeyRow) => Key[] {
	if (keys.length === 0) return () => [];
	const withCode = finderBy(keys, ({ code }) => unpadded(plain(code)));
	const withLabel = finderBy(keys, ({ label }) => unpadded(fold(plain(label))));
	// A slip seldom spoils both ends of a label.
	const withEnd = [0, -2].map((from) =>
		finderBy(keys, ({ label }) => `${numbersIn(label)} ${plain(label).slice(from).slice(0, 2)}`),
	);

	return ({ fields, given }) => {
		const byCode = withCode(fields).slice(0, CROWD);
		const byLabel = withLabel(fields).slice(0, CROWD);
		const label = plain(fields.label);
		// Two keys with different codes and different labels are two keys.
		const bySlip = (given.label && label.length > 2 * SLIP_LETTERS - 1 ? withEnd : [])
			.flatMap((find) => find(fields).slice(0, CROWD))
			.filter((key) => (!key.code || !fields.code) && isSlip(plain(key.label), label));
		const byBoth = byCode.filter((key) => isSlip(plain(key.label), label));
		return [...new Set([...byBoth, ...byCode, ...byLabel, ...bySlip])].slice(0, MOST_OFFERED);
	};
}
