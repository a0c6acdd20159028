import { writeFile } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import { build } from "esbuild";

/** Writes the server into `folder` with its libraries inside it. `node .` there also serves what is in `web`. */
export async function bundleServer(folder: string) {
	await build({
		absWorkingDir: resolve(__dirname, "../.."),
		entryPoints: {
			server: "server/main.ts",
			"analysis-job": "server/analysis-job.ts",
			// Piscina starts each thread from a file of this name beside itself.
			worker: join(dirname(require.resolve("piscina")), "worker.js"),
		},
		// Native and optional: piscina wants it only to change a thread's priority.
		external: ["@napi-rs/nice"],
		outdir: folder,
		bundle: true,
		platform: "node",
		target: "node20",
	});
	const entry = `process.env.WEB_APP ??= require("node:path").join(__dirname, "web");\nrequire("./server.js");\n`;
	await writeFile(join(folder, "index.js"), entry);
	const manifest = { private: true, type: "commonjs", main: "index.js", scripts: { start: "node ." } };
	await writeFile(join(folder, "package.json"), JSON.stringify(manifest, null, "\t"));
}
