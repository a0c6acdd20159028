const { transformSync } = require("esbuild");

// Core and server tests run on modern syntax, as the command line does, not through the phone's Babel preset.
module.exports = {
	process: (source, sourcefile) =>
		transformSync(source, {
			sourcefile,
			loader: "ts",
			format: "cjs",
			target: "node20",
			sourcemap: "inline",
			supported: { "dynamic-import": false },
		}),
};
