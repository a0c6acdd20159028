// A reader and a writer made from docs/backup-format.md alone, with none of the app's code.
import { createDecipheriv, scryptSync } from "node:crypto";
import JSZip from "jszip";

export async function readIndependently(bytes, password) {
	const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
	const manifest = JSON.parse(await zip.file("manifest.json").async("string"));
	let open = (_, plain) => plain;
	if (manifest.encrypted) {
		const { N, r, p, salt } = manifest.kdf;
		const derived = scryptSync(password.normalize("NFC"), Buffer.from(salt, "base64"), 48, {
			N,
			r,
			p,
			maxmem: 2 ** 28,
		});
		if (derived.subarray(32).toString("base64") !== manifest.keyCheck) throw new Error("Wrong password.");
		open = (name, sealed) => {
			const gcm = createDecipheriv("aes-256-gcm", derived.subarray(0, 32), sealed.subarray(0, 12));
			gcm.setAAD(Buffer.from(name)).setAuthTag(sealed.subarray(-16));
			return Buffer.concat([gcm.update(sealed.subarray(12, -16)), gcm.final()]);
		};
	}
	const entries = new Map();
	for (const file of zip.file(/^(data\.json|photos\/.+)$/))
		entries.set(file.name, open(file.name, await file.async("nodebuffer")));
	return { manifest, entries, data: JSON.parse(entries.get("data.json")) };
}

/** `change` may alter the manifest, the data or the entries of a plain backup before it is zipped again. */
export async function rewritten(bytes, change, options = {}) {
	const backup = await readIndependently(bytes);
	backup.entries.delete("data.json");
	change(backup);
	const zip = new JSZip()
		.file("manifest.json", JSON.stringify(backup.manifest))
		.file("data.json", JSON.stringify(backup.data));
	for (const [name, content] of backup.entries) zip.file(name, content);
	return zip.generateAsync({ type: "nodebuffer", ...options });
}
