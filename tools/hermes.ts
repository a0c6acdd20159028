import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { transformAsync } from "@babel/core";
import { build, type OnLoadArgs, transform } from "esbuild";

const BINARIES: Partial<Record<string, string>> = {
	"linux-x64": "linux64-bin/hermes",
	"darwin-x64": "osx-bin/hermes",
	"darwin-arm64": "osx-bin/hermes",
	"win32-x64": "win64-bin/hermes.exe",
};
const binary = BINARIES[`${process.platform}-${process.arch}`];
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** hermes-engine-cli has no build for some machines, such as Linux on Arm. */
export const hasHermes = binary !== undefined;

/**
 * Runs a TypeScript file on Hermes, the phone's engine, and returns what it printed. The file finds `input`, which must
 * survive JSON, in the global `INPUT`, and writes with `print` or `console.log`. Rejects if the file throws.
 */
export async function runOnHermes(entryFile: string, input?: unknown): Promise<string> {
	if (!binary) throw new Error(`hermes-engine-cli has no build for ${process.platform} on ${process.arch}.`);
	const prelude = `var global = globalThis, console = { log: print, warn: print, error: print };
		var INPUT = JSON.parse(${JSON.stringify(JSON.stringify(input ?? null))});`;
	const folder = await mkdtemp(join(tmpdir(), "hermes-"));
	try {
		const script = join(folder, "bundle.js");
		await writeFile(script, `${prelude}\n${await bundle(entryFile)}`);
		const hermes = join(dirname(require.resolve("hermes-engine-cli/package.json")), binary);
		const { stdout } = await promisify(execFile)(hermes, ["-O", "-w", script], { maxBuffer: MAX_OUTPUT_BYTES });
		return stdout;
	} finally {
		await rm(folder, { recursive: true, force: true });
	}
}

/** Module by module, as Metro does it: Babel takes minutes over one large scope. */
async function toOldSyntax({ path }: OnLoadArgs) {
	const source = await readFile(path, "utf8");
	const { code } = path.endsWith(".ts")
		? await transform(source, { loader: "ts", target: "es2020" })
		: { code: source };
	const result = await transformAsync(code, {
		babelrc: false,
		configFile: false,
		compact: true,
		sourceType: "unambiguous",
		presets: [[require.resolve("@babel/preset-env"), { modules: false, exclude: ["transform-regenerator"] }]],
	});
	return { contents: result?.code ?? "" };
}

/** One script in the old syntax that this build of Hermes reads. */
async function bundle(entryFile: string): Promise<string> {
	const { outputFiles } = await build({
		entryPoints: [entryFile],
		bundle: true,
		format: "iife",
		target: "es2020",
		supported: { "const-and-let": false, "for-of": false },
		// Packages resolve as they do under Metro.
		platform: "neutral",
		conditions: ["react-native", "browser"],
		mainFields: ["react-native", "browser", "main"],
		alias: { jszip: "jszip/dist/jszip.min.js" },
		tsconfig: join(__dirname, "..", "tsconfig.json"),
		plugins: [{ name: "old syntax", setup: (bundler) => bundler.onLoad({ filter: /\.[cm]?[jt]s$/ }, toOldSyntax) }],
		write: false,
		logLevel: "silent",
	});
	return outputFiles[0].text;
}
