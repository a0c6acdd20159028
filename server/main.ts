import { createApp } from "./app";
import { readSettings } from "./settings";

async function main() {
	const settings = readSettings(process.env);
	const app = await createApp(settings);
	// Requests already taken are answered first.
	for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => app.close());
	await app.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch((error: Error) => {
	console.error(`The server could not start: ${error.message}`);
	process.exit(1);
});
