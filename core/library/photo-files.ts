import { logError } from "@/core/error-log";
import { inLanes } from "@/core/lanes";
import type { FileStore } from "@/core/ports";
import { type Connection, insertRows, LIST } from "./connection";

export const FOLDERS = {
	photos: "photos",
	thumbnails: "thumbnails",
	temporary: "temporary",
	backups: "backups",
} as const;

export const thumbnailPathOf = (photoPath: string) => photoPath.replace(FOLDERS.photos, FOLDERS.thumbnails);

/**
 * Keeps photo files in step with the database. A file is listed as loose before it is written, and stops being loose
 * in the transaction that saves its row. So wherever the app is killed, removing the loose files leaves it whole.
 */
export function createPhotoFiles(connection: Connection, files: FileStore, newId: () => string) {
	const reserved = new Set<string>();
	let holds = 0;

	/** Paths to write new photos, or automatic backups, to. Release them once they are saved or given up. */
	async function reserve(count: number, pathOf = (id: string) => `${FOLDERS.photos}/${id}.jpg`): Promise<string[]> {
		if (count === 0) return [];
		const paths = Array.from({ length: count }, () => pathOf(newId()));
		for (const path of paths) reserved.add(path);
		const rows = paths.map((path) => [path]);
		await connection.write((sql) => insertRows(sql, "loose_files", rows));
		return paths;
	}

	async function stage(jpeg: Uint8Array): Promise<string> {
		const [path] = await reserve(1);
		try {
			await files.write(path, jpeg);
		} catch (error) {
			await release([path]);
			throw error;
		}
		return path;
	}

	/** Removes loose files. It never fails: what it could not remove stays listed for the next sweep. */
	async function sweep(): Promise<void> {
		try {
			const paths = await connection.read(async (sql) => {
				const rows = await sql.all<{ path: string }>("SELECT path FROM loose_files");
				return holds > 0 ? [] : rows.map((row) => row.path).filter((path) => !reserved.has(path));
			});
			if (paths.length === 0) return;
			await inLanes([...new Set([...paths, ...paths.map(thumbnailPathOf)])], (path) => files.remove(path));
			await connection.write((sql) =>
				sql.run(`DELETE FROM loose_files WHERE path IN ${LIST}`, [JSON.stringify(paths)]),
			);
		} catch (error) {
			logError("remove loose files", error);
		}
	}

	/** Those of the paths that no row has claimed are removed. */
	function release(paths: string[]): Promise<void> {
		for (const path of paths) reserved.delete(path);
		return sweep();
	}

	/** No photo file is removed while `work` runs, so the rows that it reads keep their files. */
	async function hold<T>(work: () => Promise<T>): Promise<T> {
		holds++;
		try {
			return await work();
		} finally {
			holds--;
			await sweep();
		}
	}

	return { reserve, stage, release, sweep, hold, isReserved: (path: string) => reserved.has(path) };
}
