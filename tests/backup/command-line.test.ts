import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdirSync, readdirSync, readFileSync, watch, writeFileSync } from "node:fs";
import { join } from "node:path";
import { buildSync } from "esbuild";
import JSZip from "jszip";
import { scratchFolder } from "@/tests/support/library";
import { copiesOf } from "./devices";
import { readIndependently } from "./independent";
import { sample, samplePath } from "./support";

// Bundled once, since compiling it for each command would take most of the time.
const program = join(scratchFolder(), "keys.js");
beforeAll(() =>
	buildSync({
		entryPoints: ["tools/keys.ts"],
		outfile: program,
		bundle: true,
		platform: "node",
		external: ["better-sqlite3", "sharp"],
	}),
);

const optionsWith = (password) => ({
	encoding: "utf8",
	env: { ...process.env, KEYS_PASSWORD: password, NODE_PATH: join(process.cwd(), "node_modules") },
});
const keys = (library, args, password = "") =>
	spawnSync(process.execPath, [program, "--library", library, ...args], optionsWith(password));
const refusal = (text) => ({ status: 1, stderr: expect.stringContaining(text) });

function plainLibrary() {
	const library = scratchFolder();
	keys(library, ["import", samplePath("plain"), "--mode", "merge"]);
	return library;
}

test("a library goes out with a password and comes into another folder the same", () => {
	const folder = scratchFolder();
	const [first, second, file] = ["new/first", "second", "out.zip"].map((name) => join(folder, name));
	expect(keys(first, ["import", samplePath("plain"), "--mode", "merge"]).stdout).toContain("3 added");
	expect(keys(first, ["export", file], "secret").status).toBe(0);
	expect(keys(second, ["import", file, "--mode", "replace"], "wrong")).toMatchObject({
		status: 1,
		stderr: "Wrong password.\n",
	});
	expect(keys(second, ["import", file, "--mode", "replace"], "secret").status).toBe(0);

	const listed = JSON.parse(keys(second, ["list"]).stdout);
	expect(Object.keys(listed[0])).toEqual(["id", "label", "code", "quantity", "tags", "notes", "updatedAt", "photos"]);
	expect(listed).toEqual(JSON.parse(keys(first, ["list"]).stdout));
	expect(readdirSync(folder).sort()).toEqual(["new", "out.zip", "second"]);
});

test("a missing photo fails the import unless it is to be skipped", () => {
	const library = scratchFolder();
	const args = ["import", samplePath("photo-missing"), "--mode", "merge"];
	expect(keys(library, args)).toMatchObject({ status: 1, stderr: expect.stringContaining("Shed padlock") });
	expect(keys(library, [...args, "--skip-missing-photos"]).stdout).toContain("3 added");
});

test("an import prints the preview's lines; a dry run stops there, and the automatic backup undoes it", () => {
	const library = plainLibrary();
	const before = keys(library, ["list"]).stdout;
	const args = ["import", samplePath("edited-elsewhere"), "--mode", "merge"];
	const line = 'Shed padlock: label "Shed padlock" → "Shed, new padlock"\n';
	expect(keys(library, [...args, "--dry-run"])).toMatchObject({ status: 0, stdout: expect.stringContaining(line) });
	expect(keys(library, ["list"]).stdout).toBe(before);

	const { stdout } = keys(library, args);
	expect(stdout).toContain(line);
	keys(library, ["import", /^Automatic backup: (.*)/m.exec(stdout)[1], "--mode", "replace"]);
	expect(keys(library, ["list"]).stdout).toBe(before);
});

test("--tag makes a partial backup", async () => {
	const [library, file] = [plainLibrary(), join(scratchFolder(), "part.zip")];
	expect(keys(library, ["export", file, "--tag", "shop"])).toMatchObject(refusal('No key has the tag "shop"'));
	keys(library, ["export", file, "--tag", "Office"]);
	expect((await readIndependently(readFileSync(file))).manifest).toMatchObject({ partial: true, keyCount: 2 });
	expect(keys(library, ["import", file, "--mode", "merge"]).stdout).toContain("partial backup");
});

test.each(["temporary", "photos", "backups", "library.db"])("a folder with its own %s is left alone", (name) => {
	const folder = scratchFolder();
	if (!name.includes(".")) mkdirSync(join(folder, name));
	const file = join(folder, name, name.includes(".") ? "" : "letter.txt");
	writeFileSync(file, "Mine");
	for (const args of [["list"], ["import", samplePath("plain"), "--mode", "merge"]]) {
		expect(keys(folder, args)).toMatchObject(refusal(folder));
	}
	expect([readdirSync(folder), readFileSync(file, "utf8")]).toEqual([[name], "Mine"]);
});

test("an export never replaces a file with nothing, or the library with itself", () => {
	const [folder, empty, library] = [scratchFolder(), scratchFolder(), plainLibrary()];
	const file = join(folder, "good.zip");
	writeFileSync(file, sample("plain"));
	keys(empty, ["import", samplePath("cut-off"), "--mode", "merge"]);
	for (const command of ["export", "export-csv"]) {
		expect(keys(join(folder, "typo"), [command, file])).toMatchObject(refusal("There is no library in"));
		expect(keys(empty, [command, file])).toMatchObject(refusal("has no keys"));
		expect(keys(library, [command, join(library, "library.db")])).toMatchObject(refusal("library's own files"));
	}
	expect([readdirSync(folder), readFileSync(file).equals(sample("plain"))]).toEqual([["good.zip"], true]);
});

test("a killed export leaves nothing beside its target, and an earlier one's leftover goes", async () => {
	const [device] = await copiesOf((a) => a.add("Shed"), 1);
	await device.close();
	const folder = scratchFolder();
	const args = [program, "--library", device.folder, "export", join(folder, "out.zip")];
	const temporary = join(device.folder, "temporary");
	// The draft is opened just after its folder is made, and then waits for scrypt.
	const child = spawn(process.execPath, args, optionsWith("secret"));
	const watcher = watch(device.folder, () => existsSync(temporary) && child.kill("SIGKILL"));
	await once(child, "exit").finally(() => watcher.close());
	expect(readdirSync(folder).filter((name) => name !== "out.zip")).toEqual([]);

	writeFileSync(join(folder, `keys-${child.pid}.partial`), "");
	expect(keys(device.folder, args.slice(3)).status).toBe(0);
	expect([readdirSync(folder), readdirSync(temporary)]).toEqual([["out.zip"], []]);
});

test("a wrong file gets a message about that file", async () => {
	const folder = scratchFolder();
	const [outer, text, library] = ["outer.zip", "list.csv", "library"].map((name) => join(folder, name));
	writeFileSync(outer, await new JSZip().file("keys.zip", sample("plain")).generateAsync({ type: "nodebuffer" }));
	writeFileSync(text, "label\nShed");
	const importOf = (file) => keys(library, ["import", file, "--mode", "merge"]);
	expect(importOf(join(folder, "gone.zip"))).toMatchObject(refusal("There is no file"));
	expect(importOf(folder)).toMatchObject(refusal(`${folder} is not an ordinary file`));
	expect(existsSync(library)).toBe(false);
	expect(importOf(outer)).toMatchObject(refusal(`${outer}: This zip holds another zip, "keys.zip"`));
	expect(importOf(text)).toMatchObject(refusal(`${text}: This file is not a key backup`));
});
