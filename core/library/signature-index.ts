import { createQueue } from "@/core/queue";
import { FINGERPRINT_VERSION, type Signature } from "@/core/recognition/fingerprint";
import { type Connection, LIST } from "./connection";
import { FINGERPRINT_AS_HEX, fingerprintFromHex } from "./fingerprint-bytes";

export interface KeySignature extends Signature {
	keyId: string;
	photoId: string;
}

// Small enough that other reads get their turn while a large library loads.
const KEYS_PER_READ = 250;

function areSame(old: KeySignature[], fresh: KeySignature[]) {
	const byPhoto = new Map(old.map((signature) => [signature.photoId, signature]));
	const isKnown = ({ photoId, keyId, fingerprint }: KeySignature) => {
		const known = byPhoto.get(photoId);
		return known?.keyId === keyId && known.fingerprint.every((value, index) => value === fingerprint[index]);
	};
	return old.length === fresh.length && fresh.every(isKnown);
}

/**
 * Gives the function that lists the library's current fingerprints. They are read once, then only where changed, and
 * the list stays the same object for as long as they do.
 */
export function createSignatureIndex(connection: Connection) {
	const inTurn = createQueue();
	const staleKeyIds = new Set<string>();
	let signatures: KeySignature[] | undefined;

	connection.onKeysChanged((keyIds) => keyIds.forEach((id) => staleKeyIds.add(id)));

	async function readSignatures(keyIds: string[]) {
		const found: KeySignature[] = [];
		for (let start = 0; start < keyIds.length; start += KEYS_PER_READ) {
			const rows = await connection.read((sql) =>
				sql.all<{ keyId: string; photoId: string; hash64: string; fingerprint: string }>(
					`SELECT key_id AS keyId, photos.id AS photoId, hash64, ${FINGERPRINT_AS_HEX}
					FROM photos JOIN keys ON keys.id = key_id
					WHERE key_id IN ${LIST} AND +deleted_at IS NULL AND +print_version = ? AND hash64 IS NOT NULL`,
					[JSON.stringify(keyIds.slice(start, start + KEYS_PER_READ)), FINGERPRINT_VERSION],
				),
			);
			for (const row of rows) found.push({ ...row, fingerprint: fingerprintFromHex(row.fingerprint) });
		}
		return found;
	}

	async function refresh(): Promise<KeySignature[]> {
		if (signatures && staleKeyIds.size === 0) return signatures;
		const stale = new Set(staleKeyIds);
		staleKeyIds.clear();
		const known = signatures;
		// Should a read fail, the next call starts afresh.
		signatures = undefined;
		if (known) {
			const fresh = await readSignatures([...stale]);
			const old = known.filter(({ keyId }) => stale.has(keyId));
			signatures = areSame(old, fresh) ? known : known.filter(({ keyId }) => !stale.has(keyId)).concat(fresh);
		} else {
			const [{ ids }] = await connection.read((sql) =>
				sql.all<{ ids: string }>("SELECT json_group_array(DISTINCT key_id) AS ids FROM photos"),
			);
			signatures = await readSignatures(JSON.parse(ids));
		}
		return signatures;
	}

	return () => inTurn(refresh);
}
