import { remakeSearchColumns } from "./search-columns";

// One script for each version of the database. A released script never changes: add another.
export const MIGRATIONS = [
	`
	CREATE TABLE keys (
		id TEXT PRIMARY KEY,
		label TEXT NOT NULL,
		code TEXT,
		quantity INTEGER NOT NULL CHECK (quantity BETWEEN 0 AND 999),
		notes TEXT,
		primary_photo_id TEXT,
		created_at TEXT NOT NULL,
		updated_at TEXT NOT NULL,
		deleted_at TEXT,
		sort_label TEXT NOT NULL,
		search_text TEXT NOT NULL,
		caseless_code TEXT
	);
	CREATE INDEX keys_by_label ON keys (deleted_at, sort_label, id);
	CREATE INDEX keys_by_update ON keys (deleted_at, updated_at DESC, id);
	CREATE INDEX keys_by_quantity ON keys (deleted_at, quantity DESC, sort_label, id);
	CREATE INDEX keys_by_code ON keys (caseless_code, deleted_at);

	CREATE TABLE tags (
		id TEXT PRIMARY KEY,
		name TEXT NOT NULL,
		color TEXT NOT NULL,
		caseless_name TEXT NOT NULL UNIQUE,
		search_text TEXT NOT NULL
	);

	CREATE TABLE key_tags (
		key_id TEXT NOT NULL REFERENCES keys ON DELETE CASCADE,
		tag_id TEXT NOT NULL REFERENCES tags ON DELETE CASCADE,
		position INTEGER NOT NULL,
		PRIMARY KEY (key_id, tag_id)
	) WITHOUT ROWID;
	CREATE INDEX key_tags_by_tag ON key_tags (tag_id);

	CREATE TABLE photos (
		id TEXT PRIMARY KEY,
		key_id TEXT NOT NULL REFERENCES keys ON DELETE CASCADE,
		position INTEGER NOT NULL,
		path TEXT NOT NULL UNIQUE,
		width INTEGER NOT NULL,
		height INTEGER NOT NULL,
		created_at TEXT NOT NULL,
		print_version INTEGER NOT NULL,
		hash64 TEXT,
		fingerprint BLOB
	);
	CREATE INDEX photos_by_key ON photos (key_id, position);
	CREATE INDEX photos_by_print_version ON photos (print_version);

	CREATE TABLE identify_sessions (
		id TEXT PRIMARY KEY,
		path TEXT NOT NULL UNIQUE,
		mode TEXT NOT NULL,
		results TEXT NOT NULL,
		chosen_key_id TEXT,
		created_at TEXT NOT NULL
	);

	-- Photo files that no row owns: written for a save still to come, or left by a deleted row.
	CREATE TABLE loose_files (path TEXT PRIMARY KEY) WITHOUT ROWID;
	CREATE TRIGGER photo_claims_file AFTER INSERT ON photos
		BEGIN DELETE FROM loose_files WHERE path = NEW.path; END;
	CREATE TRIGGER photo_frees_file AFTER DELETE ON photos
		BEGIN INSERT OR IGNORE INTO loose_files VALUES (OLD.path); END;
	CREATE TRIGGER session_claims_file AFTER INSERT ON identify_sessions
		BEGIN DELETE FROM loose_files WHERE path = NEW.path; END;
	CREATE TRIGGER session_frees_file AFTER DELETE ON identify_sessions
		BEGIN INSERT OR IGNORE INTO loose_files VALUES (OLD.path); END;
	`,
	`
	ALTER TABLE photos ADD COLUMN shape TEXT;
	-- Every photo waits to be measured again, which gives it its shape.
	UPDATE photos SET print_version = 0;
	ALTER TABLE identify_sessions ADD COLUMN added_photo_id TEXT;
	`,
	`
	-- JSON. Null while every part dates from updated_at.
	ALTER TABLE keys ADD COLUMN changed_at TEXT;
	ALTER TABLE keys ADD COLUMN arrangement TEXT;
	ALTER TABLE tags ADD COLUMN renamed_at TEXT;

	-- Deleted keys and removed photos.
	CREATE TABLE deletions (id TEXT PRIMARY KEY, deleted_at TEXT NOT NULL) WITHOUT ROWID;

	CREATE TABLE automatic_backups (
		position INTEGER PRIMARY KEY,
		path TEXT NOT NULL UNIQUE,
		state TEXT,
		came_before TEXT NOT NULL,
		key_count INTEGER NOT NULL,
		created_at TEXT NOT NULL
	);
	CREATE TRIGGER backup_claims_file AFTER INSERT ON automatic_backups
		BEGIN DELETE FROM loose_files WHERE path = NEW.path; END;
	CREATE TRIGGER backup_frees_file AFTER DELETE ON automatic_backups
		BEGIN INSERT OR IGNORE INTO loose_files VALUES (OLD.path); END;
	`,
	remakeSearchColumns,
];
