const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// With this entry of expo-camera's, Google Play downloads its code scanner whenever the app is installed.
const REMOVAL = { "android:name": "com.google.mlkit.vision.DEPENDENCIES", "tools:node": "remove" };

module.exports = (config) =>
	withAndroidManifest(config, (mod) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
		AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, REMOVAL["android:name"]);
		(application["meta-data"] ??= []).push({ $: REMOVAL });
		return mod;
	});
