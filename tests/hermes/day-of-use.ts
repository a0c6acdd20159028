import { chooseFingerprints } from "@/core/analysis/choose-fingerprints";
import { draftOfKey, findCards, findKey, findTagsInUse } from "@/core/library/browse";
import { findDuplicates } from "@/core/library/duplicates";
import { deleteKey, finishDelete, saveKey, stepQuantity } from "@/core/library/edit-keys";
import { eraseEverything } from "@/core/library/erase-everything";
import { identify } from "@/core/library/identify";
import { formOf, readForm } from "@/core/library/key-form";
import { openLibrary } from "@/core/library/library";
import { measuredKeyOf } from "@/core/library/measure-photos";
import { mergeDraft } from "@/core/library/merge-draft";
import { listScans, recordScan } from "@/core/library/scans";
import { createLock } from "@/core/lock/lock";
import { createPlans } from "@/core/plans/plans";
import { createTestStore } from "@/core/plans/test-store";
import { FINGERPRINT_VERSION, hashOf } from "@/core/recognition/fingerprint";
import { memoryStore } from "@/tests/support/memory-store";

const now = () => new Date(Date.UTC(2027, 0, 6));

async function workTheLibrary(library, shape, seen) {
	async function photo(seed) {
		const fingerprint = Float32Array.from({ length: 256 }, (_, index) => (((index * seed) % 17) - 8) / 64);
		const path = await library.photoFiles.stage(new Uint8Array([seed]));
		const signature = { fingerprint, hash64: hashOf(fingerprint) };
		return {
			id: library.newId(),
			path,
			width: 4,
			height: 3,
			createdAt: now().toISOString(),
			signature,
			shape,
			signatureVersion: FINGERPRINT_VERSION,
		};
	}
	const typed = (fields) => readForm({ ...formOf({ id: library.newId() }), ...fields });

	const saved = typed({ label: " Büro Tür 10 🔑", code: "É1", nextTag: "İşyeri", photos: [await photo(3)] }).draft;
	await saveKey(library, saved);
	await saveKey(library, typed({ label: "Straße 2", tags: ["ΚΛΕΙΔΊΣ"], photos: [await photo(5)] }).draft);
	seen.push(typed({ label: "x".repeat(61), quantity: "two" }).errors);
	seen.push(await findCards(library, { search: "BURO", tagIds: [], sort: "name" }), await findTagsInUse(library));

	const repeat = typed({ label: "Spare", code: "é1", quantity: "999", photos: [await photo(3)] }).draft;
	seen.push(
		await findDuplicates(library, repeat),
		mergeDraft(draftOfKey(await findKey(library, saved.id)), repeat).losses,
	);

	const unknown = await photo(5);
	const identification = await identify(library, measuredKeyOf(unknown));
	await recordScan(library, unknown, "local", identification);
	seen.push(identification.verdict, await listScans(library), chooseFingerprints(await library.signatures(), null));
	await stepQuantity(library, saved.id, 1);
	await deleteKey(library, saved.id);
	await finishDelete(library, saved.id);
	await eraseEverything(library);
}

async function workLockAndPlans(files, seen) {
	const onChange = (state) => seen.push(state);
	const hashPin = async (pin, salt) => salt + pin;
	const clock = () => ({ wallMs: 0, steadyMs: 0 });
	const lock = createLock({ secureStore: memoryStore(), files, newSalt: () => "salt", hashPin, now: clock, onChange });
	await lock.load();
	await lock.turnOn("1234");
	await lock.load();
	for (let attempt = 0; attempt < 6; attempt++) await lock.unlock("0000").catch((error) => seen.push(error.kind));
	seen.push(lock.blockedMs());

	const billing = createTestStore(memoryStore());
	const plans = createPlans({ billing, storage: memoryStore(), now, onChange: ({ tier }) => seen.push(tier) });
	await plans.buy((await billing.getProducts())[0].productId);
	await plans.load();
}

/** Uses the library, the lock and the plans, the same way on any engine, and lists what it saw. */
export async function dayOfUse({ database, files }, shape) {
	let ids = 0;
	const seen = [];
	await workTheLibrary(
		await openLibrary({ database, files, storage: memoryStore(), now, newId: () => `id-${++ids}` }),
		shape,
		seen,
	);
	await workLockAndPlans(files, seen);
	return seen;
}
