import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = "app.keylibrary";
const BLACK = "#000000";
const cameraPermission = "Key Library uses the camera to photograph your keys.";
const faceIDPermission = "Key Library uses Face ID to unlock your library.";

// The template and the modules' manifests ask for these. The app and the system pickers need none of them.
// DETECT_SCREEN_CAPTURE has to stay: expo-screen-capture uses it as soon as it loads on Android 14.
const NEEDLESS_PERMISSIONS = [
	"RECORD_AUDIO",
	"SYSTEM_ALERT_WINDOW",
	"READ_EXTERNAL_STORAGE",
	"WRITE_EXTERNAL_STORAGE",
	"READ_MEDIA_IMAGES",
	"ACCESS_WIFI_STATE",
];

/** 1.2.3 gives 1020300. A store takes each number once, so BUILD counts further uploads of one version. */
function buildNumber(): number {
	const parts = [...version.split("."), process.env.BUILD || "0"];
	if (!parts.every((part) => /^\d\d?$/.test(part))) throw new Error("BUILD and each part of the version are 0 to 99.");
	return parts.reduce((number, part) => number * 100 + Number(part), 0);
}

export default (): ExpoConfig => ({
	name: "Key Library",
	slug: "key-library",
	scheme: "keylibrary",
	version,
	orientation: "portrait",
	userInterfaceStyle: "dark",
	backgroundColor: BLACK,
	icon: "./assets/images/icon.png",
	ios: { bundleIdentifier: APP_ID, buildNumber: String(buildNumber()) },
	android: {
		package: APP_ID,
		versionCode: buildNumber(),
		allowBackup: false,
		softwareKeyboardLayoutMode: "resize",
		blockedPermissions: NEEDLESS_PERMISSIONS.map((name) => `android.permission.${name}`),
		adaptiveIcon: {
			foregroundImage: "./assets/images/mark.png",
			monochromeImage: "./assets/images/mark.png",
			backgroundColor: BLACK,
		},
	},
	web: { output: "single", favicon: "./assets/images/favicon.png" },
	plugins: [
		// An app built with the iOS 27 SDK is stopped at launch unless it has a scene manifest.
		["expo-build-properties", { ios: { enableSceneSupport: true } }],
		["expo-router", { sitemap: false }],
		["expo-splash-screen", { backgroundColor: BLACK, image: "./assets/images/mark.png", imageWidth: 200 }],
		// On Android the scanner stays out only if the camera is built from source: see `expo.autolinking` in package.json.
		[
			"expo-camera",
			{ cameraPermission, microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
		],
		[
			"expo-image-picker",
			{
				photosPermission: "Key Library opens the photos of keys that you choose.",
				cameraPermission,
				microphonePermission: false,
			},
		],
		["expo-local-authentication", { faceIDPermission }],
		["expo-secure-store", { faceIDPermission, configureAndroidBackup: false }],
		["expo-status-bar", { hidden: true }],
		"react-native-quick-crypto",
		"./plugins/no-code-scanner",
		"./plugins/no-system-backups",
	],
	experiments: { typedRoutes: true },
	extra: { analysisUrl: process.env.ANALYSIS_URL || undefined },
});
