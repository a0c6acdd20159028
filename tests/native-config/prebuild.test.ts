import { execFileSync } from "node:child_process";
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from "node:fs";
import { join, resolve } from "node:path";
import { AndroidConfig, XML } from "expo/config-plugins";
import { scratchFolder } from "@/tests/support/library";

const project = scratchFolder();
const text = (path) => readFileSync(join(project, path), "utf8");
const xml = (path) => XML.readXMLAsync({ path: join(project, path) });
const MAIN = "android/app/src/main";

function expo(command, variables = {}) {
	const env = { ...process.env, EXPO_OFFLINE: "1", CI: "1", ANALYSIS_URL: "", ...variables };
	return execFileSync(process.execPath, [resolve("node_modules/expo/bin/cli"), ...command], { cwd: project, env });
}

/** What the installed modules' own manifests add when Gradle merges them. */
function modulePermissions() {
	const names = readdirSync("node_modules").flatMap((name) =>
		name.startsWith("@") ? readdirSync(join("node_modules", name)).map((inner) => join(name, inner)) : name,
	);
	return names
		.map((name) => join("node_modules", name, "android/src/main/AndroidManifest.xml"))
		.filter(existsSync)
		.flatMap((file) => [...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
		.map((match) => match[1]);
}

let manifest;
beforeAll(async () => {
	for (const path of ["app.config.ts", "package.json", "plugins", "assets"]) {
		cpSync(path, join(project, path), { recursive: true });
	}
	symlinkSync(resolve("node_modules"), join(project, "node_modules"), "junction");
	// Twice, since `npm run android` and `npm run ios` may apply the plugins to their own output.
	expo(["prebuild", "--no-install"]);
	expo(["prebuild", "--no-install", "--no-clean"]);
	manifest = await xml(`${MAIN}/AndroidManifest.xml`);
});

describe("Android", () => {
	test("ends up with only the permissions that the app uses", () => {
		const own = manifest.manifest["uses-permission"].map(({ $ }) => $);
		const removed = own.filter((entry) => entry["tools:node"] === "remove").map((entry) => entry["android:name"]);
		const asked = new Set([...own.map((entry) => entry["android:name"]), ...modulePermissions()]);
		const merged = [...asked].filter((name) => !removed.includes(name));
		expect(merged.map((name) => name.replace("android.permission.", "")).sort()).toEqual([
			"ACCESS_NETWORK_STATE",
			"CAMERA",
			"DETECT_SCREEN_CAPTURE",
			"INTERNET",
			"USE_BIOMETRIC",
			"USE_FINGERPRINT",
			"VIBRATE",
		]);
	});

	test("gives nothing to cloud backup or to a transfer to a new phone", async () => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
		expect(application["android:allowBackup"]).toBe("false");
		const rules = await xml(`${MAIN}/res/${application["android:dataExtractionRules"].slice(1)}.xml`);
		for (const route of ["cloud-backup", "device-transfer"]) {
			const [{ include, exclude }] = rules["data-extraction-rules"][route];
			expect(include).toBeUndefined();
			expect(exclude.map(({ $ }) => $.domain)).toEqual(["root", "file", "database", "sharedpref", "external"]);
		}
	});

	test("is upright, makes room for the keyboard, and has its name, icon and black splash", () => {
		expect(AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$).toMatchObject({
			"android:screenOrientation": "portrait",
			"android:windowSoftInputMode": "adjustResize",
		});
		expect(text(`${MAIN}/res/values/strings.xml`)).toContain(">Key Library<");
		expect(text(`${MAIN}/res/values/colors.xml`)).toContain('"splashscreen_background">#000000<');
		expect(text(`${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain("<monochrome");
	});

	test("leaves out the barcode scanner, which would bring Google's services with it", () => {
		expect(text("android/gradle.properties")).toContain("expo.camera.barcode-scanner-enabled=false");
	});
});

describe("iOS", () => {
	test("excludes Documents from backups at launch, and lets AsyncStorage exclude itself", () => {
		const delegate = text("ios/KeyLibrary/AppDelegate.swift");
		expect(delegate).toMatch(/didFinishLaunchingWithOptions[^{]*\{\s*\/\/.*\s*if var documents.*\.documentDirectory/);
		expect(delegate.match(/isExcludedFromBackup = true/g)).toHaveLength(1);
		expect(text("ios/KeyLibrary/Info.plist")).not.toMatch(/RCTAsyncStorageExcludeFromBackup|UIFileSharingEnabled/);
		expect(text("ios/KeyLibrary/KeyLibrary.entitlements")).not.toMatch(/icloud/i);
	});

	test("explains the camera, photos and Face ID in its own words, and asks for no microphone", () => {
		const plist = text("ios/KeyLibrary/Info.plist");
		for (const use of ["Camera", "PhotoLibrary", "FaceID"]) {
			expect(plist).toMatch(new RegExp(`NS${use}UsageDescription</key>\\s*<string>Key Library `));
		}
		expect(plist).not.toContain("Microphone");
	});
});

test("there is an analysis address only when ANALYSIS_URL gives one", () => {
	const extra = (variables) => JSON.parse(expo(["config", "--json", "--type", "public"], variables).toString()).extra;
	expect(extra({}).analysisUrl).toBeUndefined();
	expect(extra({ ANALYSIS_URL: "https://keys.example" }).analysisUrl).toBe("https://keys.example");
});
