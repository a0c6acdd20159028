import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "@/tests/support/library";
import { samplePath } from "./support";

function keys(library, args, password = "") {
	const options = { encoding: "utf8", env: { ...process.env, KEYS_PASSWORD: password } };
	return spawnSync(process.execPath, ["--require", "tsx/cjs", "tools/keys.ts", "--library", library, ...args], options);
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
