// What core is handed by the phone, the browser, the command line and the tests.

export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
	exec(script: string): Promise<void>;
	run(statement: string, values?: SqlValue[]): Promise<void>;
	all<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends Sql {
	close(): Promise<void>;
}

/** A file read in ranges, so that its size does not matter. */
export interface ByteSource {
	size: number;
	read(offset: number, length: number): Promise<Uint8Array>;
	close(): Promise<void>;
}

export interface ByteSink {
	write(bytes: Uint8Array): Promise<void>;
	close(): Promise<void>;
}

/** Private storage. Paths are relative, with forward slashes; writing makes the folders. */
export interface FileStore {
	read(path: string): Promise<Uint8Array>;
	write(path: string, bytes: Uint8Array): Promise<void>;
	/** Null when there is no such file. */
	size(path: string): Promise<number | null>;
	/** Removes a file or a whole folder, if it is there. */
	remove(path: string): Promise<void>;
	/** The names in a folder; none when it is absent. */
	list(folder: string): Promise<string[]>;
	openSource(path: string): Promise<ByteSource>;
	openSink(path: string): Promise<ByteSink>;
}

/** The shape of AsyncStorage, which the secure store is given too. */
export interface KeyValueStore {
	getItem(name: string): Promise<string | null>;
	setItem(name: string, value: string): Promise<void>;
	removeItem(name: string): Promise<void>;
}
