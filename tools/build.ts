import { execFileSync } from "node:child_process";
import { cp, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import { bundleServer } from "./node/bundle-server";

const ROOT = resolve(__dirname, "..");
const BUILD = join(ROOT, "build");

async function main() {
	// Given no address, the web app asks the server that served it, wherever the folder ends up.
	const env = { ...process.env, ANALYSIS_URL: "" };
	execFileSync(process.execPath, ["--import", "tsx", "tools/export-app.ts", "web"], {
		cwd: ROOT,
		env,
		stdio: "inherit",
	});

	await rm(BUILD, { recursive: true, force: true });
	await cp(join(ROOT, "dist/web"), join(BUILD, "web"), { recursive: true });
	await bundleServer(BUILD);
	console.log("Built. Run it with `node build`; the folder needs nothing else and can be copied anywhere.");
}

main().catch((error: Error) => {
	console.error(error.message);
	process.exit(1);
});
