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
	const env = { ...process.env, EXPO_OFFLINE: "1", CI: "1", ANALYSIS_URL: "", BUILD: "", ...variables };
	return execFileSync(process.execPath, [resolve("node_modules/expo/bin/cli"), ...command], {
		cwd: project,
		env,
		stdio: "pipe",
	});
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

/** The Maven descriptions of the modules that Gradle takes ready-built, which no setting of ours can change. */
function prebuiltModules() {
	const command = [resolve("node_modules/expo/bin/autolinking"), "resolve", "--platform", "android", "--json"];
	const { modules, configuration } = JSON.parse(execFileSync(process.execPath, command).toString());
	const isFromSource = (name) => configuration?.buildFromSource.some((pattern) => RegExp(`^${pattern}$`).test(name));
	return modules
		.flatMap(({ projects }) => projects)
		.filter(({ name, publication }) => publication && !isFromSource(name))
		.map(({ name, sourceDir, publication: { repository, groupId, artifactId, version } }) => {
			const folder = join(sourceDir, "..", repository, ...groupId.split("."), artifactId, version);
			return { name, pom: readFileSync(join(folder, `${artifactId}-${version}.pom`), "utf8") };
		});
}

const configWith = (variables) => JSON.parse(expo(["config", "--json", "--type", "public"], variables).toString());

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
		const prebuilt = prebuiltModules();
		expect(prebuilt.length).toBeGreaterThan(10);
		expect(prebuilt.filter(({ pom }) => /mlkit|play-services/.test(pom)).map(({ name }) => name)).toEqual([]);

		const [, property] = /findProperty\('(.+barcode.+)'\)/.exec(text("node_modules/expo-camera/android/build.gradle"));
		expect(text("android/gradle.properties")).toContain(`${property}=false`);

		const entries = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)["meta-data"].map(({ $ }) => $);
		expect(entries.filter((entry) => entry["android:name"].includes("mlkit"))).toEqual([
			{ "android:name": "com.google.mlkit.vision.DEPENDENCIES", "tools:node": "remove" },
		]);
	});
});

describe("iOS", () => {
	test("starts from a scene, as the iOS 27 SDK demands, and only from there", () => {
		const sceneDelegate = text("node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift");
		const [, className] = /@objc\((\w+)\)/.exec(sceneDelegate);
		expect(text("ios/KeyLibrary/Info.plist")).toMatch(
			RegExp(`UIApplicationSceneManifest[^]*UISceneDelegateClassName</key>\\s*<string>${className}<`),
		);
		const delegate = text("ios/KeyLibrary/AppDelegate.swift");
		expect(delegate).toContain("ExpoReactNativeFactoryProvider");
		expect(delegate).not.toContain("startReactNative");
	});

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

test("both platforms get the version's build number, which BUILD raises", () => {
	const [major, minor, patch] = JSON.parse(text("package.json")).version.split(".").map(Number);
	const number = major * 1e6 + minor * 1e4 + patch * 100;
	expect(text("android/app/build.gradle")).toContain(`versionCode ${number}\n`);
	expect(text("ios/KeyLibrary/Info.plist")).toMatch(RegExp(`CFBundleVersion</key>\\s*<string>${number}<`));
	expect(configWith({ BUILD: "7" })).toMatchObject({
		android: { versionCode: number + 7 },
		ios: { buildNumber: `${number + 7}` },
	});
	expect(() => configWith({ BUILD: "100" })).toThrow("0 to 99");
});

test("there is an analysis address only when ANALYSIS_URL gives one", () => {
	expect(configWith({}).extra.analysisUrl).toBeUndefined();
	expect(configWith({ ANALYSIS_URL: "https://keys.example" }).extra.analysisUrl).toBe("https://keys.example");
});
