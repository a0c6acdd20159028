const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withAppDelegate, withDangerousMod } = require("expo/config-plugins");

// A photo of a key is enough to cut a copy, so the library leaves the phone only in a backup that its owner makes.

const RULES_NAME = "no_data_extraction";
const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
	.map((domain) => `\t\t<exclude domain="${domain}" path="." />`)
	.join("\n");
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
	<cloud-backup>
${EXCLUSIONS}
	</cloud-backup>
	<device-transfer>
${EXCLUSIONS}
	</device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` no longer stops a copy to a new phone. These rules do. */
function withoutAndroidTransfer(config) {
	const withRulesFile = withDangerousMod(config, [
		"android",
		(mod) => {
			const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
			mkdirSync(folder, { recursive: true });
			writeFileSync(join(folder, `${RULES_NAME}.xml`), RULES);
			return mod;
		},
	]);
	return withAndroidManifest(withRulesFile, (mod) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
		application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
		return mod;
	});
}

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const EXCLUDE_DOCUMENTS = `    // Keeps the key library out of iCloud and computer backups.
    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }

`;

/** The database and every file are under Documents. AsyncStorage excludes its own folder. */
function withoutICloudBackup(config) {
	return withAppDelegate(config, (mod) => {
		const { contents } = mod.modResults;
		if (contents.includes(EXCLUDE_DOCUMENTS)) return mod;
		if (!LAUNCH.test(contents))
			throw new Error("AppDelegate has no launch method to exclude Documents from backups in.");
		mod.modResults.contents = contents.replace(LAUNCH, (opening) => opening + EXCLUDE_DOCUMENTS);
		return mod;
	});
}

module.exports = (config) => withoutICloudBackup(withoutAndroidTransfer(config));
