import { spawnSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { scratchFolder } from "@/tests/support/library";

const folder = scratchFolder();

const keys = (library, ...args) =>
	spawnSync(process.execPath, ["--import", "tsx", "tools/keys.ts", "--library", join(folder, library), ...args], {
		cwd: resolve(__dirname, "../.."),
		encoding: "utf8",
	});

function fileWith(name, content) {
	writeFileSync(join(folder, name), content);
	return join(folder, name);
}

test("a list is imported with its skipped rows named, and its export adds nothing when imported", () => {
	const list = fileWith("list.csv", "Name;Key No;Qty\n=Büro;007;2\n;B1;1\nLoft;L1;lots\n");
	const imported = keys("a", "import-csv", list);
	expect(imported.status).toBe(0);
	expect(imported.stdout).toMatch(/1 key added.*\n2 rows skipped\nLine 3: No label\.\nLine 4: .*"lots"/);

	const exported = join(folder, "out.csv");
	expect(keys("a", "export-csv", exported).stdout).toBe("Exported 1 key.\n");
	expect(readFileSync(exported, "utf8")).toBe("\uFEFFlabel,code,quantity,tags,notes\r\n'=Büro,007,2,,\r\n");
	expect(keys("a", "import-csv", exported).stdout).toBe("0 keys added, 0 updated, 1 unchanged.\n");
});

test("a file that is absent or damaged fails with the reason, and adds no key", () => {
	expect(keys("b", "import-csv", join(folder, "absent.csv"))).toMatchObject({
		status: 1,
		stderr: expect.stringContaining("There is no file"),
	});
	expect(keys("b", "import-csv", fileWith("bad.csv", 'label,code\nShed,A1\n"Loft,A2\n'))).toMatchObject({
		status: 1,
		stderr: expect.stringContaining("Line 3 has a quote that is never closed"),
	});
	expect(JSON.parse(keys("b", "list").stdout)).toEqual([]);
});
