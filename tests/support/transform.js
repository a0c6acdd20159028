const { createHash } = require("node:crypto");
const { transformSync } = require("esbuild");

const OPTIONS = {
	loader: "ts",
	format: "cjs",
	target: "node20",
	sourcemap: "inline",
	supported: { "dynamic-import": false },
};

// Core and server tests run on modern syntax, as the command line does, not through the phone's Babel preset.
module.exports = {
	// Jest's own key leaves the options out, and would keep what earlier ones made.
	getCacheKey: (source, sourcefile) =>
		createHash("sha1")
			.update(JSON.stringify([OPTIONS, source, sourcefile]))
			.digest("hex"),
	process: (source, sourcefile) => transformSync(source, { sourcefile, ...OPTIONS }),
};
