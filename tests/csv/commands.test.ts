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
	expect(imported.stdout).toMatch(/1 key added.*\n2 rows skipped\nRow 3, "B1": No label\.\nRow 4, "Loft": .*"lots"/);

	const exported = join(folder, "out.csv");
	expect(keys("a", "export-csv", exported).stdout).toBe("Exported 1 key.\n");
	expect(readFileSync(exported, "utf8")).toBe("\uFEFFlabel,code,quantity,tags,notes\r\n'=Büro,007,2,,\r\n");
	expect(keys("a", "import-csv", exported).stdout).toBe("0 keys added, 0 updated, 1 unchanged.\n");
});

test("columns, headings and encoding can be named, and are remembered for the same headings", () => {
	const labelled = () =>
		JSON.parse(keys("c", "list").stdout)
			.map(({ label, code, quantity }) => [label, code, quantity])
			.sort();
	const first = fileWith("first.csv", Buffer.from("Inventura;;\nAlfa;Beta;Gama\n7;Dve\xf8e;3\n", "latin1"));
	const choices = [
		"--column",
		"gama=code",
		"--column",
		"A=quantity",
		"--heading-row",
		"2",
		"--encoding",
		"windows-1250",
	];
	expect(keys("c", "import-csv", first, ...choices).status).toBe(0);
	const again = keys("c", "import-csv", fileWith("again.csv", Buffer.from("Gama;Alfa;Beta\n4;8;P\xf9da\n", "latin1")));
	expect(again.stdout).toContain("Read as you chose last time.");
	expect(labelled()).toEqual([
		["Dveře", "3", 7],
		["Půda", "4", 8],
	]);
});

test("a dry run lists each change with its choices, and one can be taken", () => {
	keys("d", "import-csv", fileWith("saved.csv", "label,code,qty\nShed,A1,2\n"));
	const file = fileWith("edited.csv", "label,code,qty\nShad,A1,5\n");
	expect(keys("d", "import-csv", file, "--dry-run").stdout).toContain(
		'Shed: label "Shed" → "Shad"\n    Keep mine: --choose 2:keep:label\n',
	);
	expect(keys("d", "import-csv", file, "--choose", "2:keep:label").stdout).toContain(
		"Shed: quantity 2 → 5\n0 keys added, 1 updated",
	);
	expect(JSON.parse(keys("d", "list").stdout)).toMatchObject([{ label: "Shed", quantity: 5 }]);
});

test("a file that is absent or damaged fails with the reason, and adds no key", () => {
	expect(keys("b", "import-csv", join(folder, "absent.csv"))).toMatchObject({
		status: 1,
		stderr: expect.stringContaining("There is no file"),
	});
	expect(keys("b", "import-csv", fileWith("bad.csv", 'label,code\nShed,A1\n"Loft,A2\n'))).toMatchObject({
		status: 1,
		stderr: expect.stringContaining("Row 3 has a quote that is never closed"),
	});
	expect(JSON.parse(keys("b", "list").stdout)).toEqual([]);
});
