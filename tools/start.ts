import { spawn } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";
import { readSettings } from "@/server/settings";
import { startServer } from "./node/server-process";

// Unless headless, Expo downloads a debugger for phones and announces itself on the local network.
const KEEP_TO_THIS_MACHINE = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

/** The usual port keeps Metro's cache warm, since the address is part of the bundle. Any other will do. */
function startAnalysisServer() {
	const usual = startServer({ PORT: String(readSettings(process.env).PORT) });
	return process.env.PORT ? usual : usual.catch(() => startServer());
}

async function main() {
	const server = await startAnalysisServer();
	console.log(`The analysis server is at ${server.address}`);

	const expo = spawn(
		process.execPath,
		[require.resolve("expo/bin/cli"), "start", "--web", "--localhost", ...process.argv.slice(2)],
		{
			cwd: resolve(__dirname, ".."),
			env: { ...process.env, ...KEEP_TO_THIS_MACHINE, ANALYSIS_URL: server.address },
			stdio: "inherit",
		},
	);
	const expoExited = once(expo, "exit").then(([code]) => code as number | null);
	const interrupted = ["SIGINT", "SIGTERM", "SIGHUP"].map(
		(signal) => new Promise<0>((done) => process.on(signal, () => done(0))),
	);

	// Whichever ends first takes the other with it.
	const code = await Promise.race([...interrupted, expoExited, server.exited]);
	expo.kill();
	const [serverCode] = await Promise.all([server.stop(), expoExited]);
	if (serverCode) console.error(server.log.slice(-20).join("\n"));
	process.exit(code ?? 1);
}

main().catch((error: Error) => {
	console.error(error.message);
	process.exit(1);
});
