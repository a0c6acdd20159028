import { spawn } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";
import { createInterface } from "node:readline";

const ROOT = resolve(__dirname, "../..");
const FROM_SOURCE = ["--require", "tsx/cjs", "server/main.ts"];

export type ServerProcess = Awaited<ReturnType<typeof startServer>>;

/** Runs the server in a process of its own, on a free port of this machine unless `settings` say otherwise. */
export async function startServer(settings: Record<string, string> = {}, { args = FROM_SOURCE, cwd = ROOT } = {}) {
	const env = { ...process.env, HOST: "127.0.0.1", PORT: "0", ...settings };
	const child = spawn(process.execPath, args, { cwd, env, stdio: ["ignore", "pipe", "pipe"] });
	const exited = once(child, "close").then(([code]) => code as number | null);
	const log: string[] = [];

	const address = await new Promise<string>((found, reject) => {
		for (const input of [child.stdout, child.stderr]) {
			createInterface({ input }).on("line", (line) => {
				log.push(line);
				const listening = /listening at (http:[^"]+)/.exec(line);
				if (listening) found(listening[1]);
			});
		}
		exited.then(() => reject(new Error(log.join("\n"))), reject);
	});

	/** Resolves to the exit code. */
	function stop() {
		child.kill("SIGTERM");
		return exited;
	}

	return { address, pid: child.pid, log, exited, stop };
}
