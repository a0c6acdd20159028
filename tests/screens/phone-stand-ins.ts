// Stand-ins for native code, beneath the app's own device files. Files use the one that ships with expo-file-system.
import "react-native-gesture-handler/jestSetup";

// Nothing has a size here, and a list with no size draws no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const sized = (width, height) => () => ({ x: 0, y: 0, width, height });
	return {
		...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
		measureParentSize: sized(390, 844),
		measureFirstChildLayout: sized(390, 844),
		measureItemLayout: sized(160, 220),
	};
});

jest.mock("@react-native-async-storage/async-storage", () =>
	jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("expo-sqlite", () => ({
	async openDatabaseAsync() {
		const Sqlite = jest.requireActual("better-sqlite3");
		const sqlite = new Sqlite(":memory:");
		const prepareAsync = async (text) => ({
			async executeAsync(values) {
				const statement = sqlite.prepare(text);
				const rows = statement.reader ? statement.all(values) : void statement.run(values);
				return { getAllAsync: async () => rows };
			},
			finalizeAsync: async () => undefined,
		});
		return {
			prepareAsync,
			execAsync: async (script) => void sqlite.exec(script),
			closeAsync: async () => sqlite.close(),
		};
	},
}));

jest.mock("expo-crypto", () => {
	const crypto = jest.requireActual("node:crypto");
	return {
		...jest.requireActual("expo-crypto"),
		randomUUID: () => crypto.randomUUID(),
		getRandomBytes: (count) => new Uint8Array(crypto.randomBytes(count)),
	};
});

// It has Node's interface.
jest.mock("react-native-quick-crypto", () => {
	const crypto = jest.requireActual("node:crypto");
	return { __esModule: true, ...crypto, default: crypto, Buffer };
});

jest.mock("expo-secure-store", () => {
	const items = new Map();
	return {
		getItemAsync: async (name) => items.get(name) ?? null,
		setItemAsync: async (name, value) => void items.set(name, value),
		deleteItemAsync: async (name) => void items.delete(name),
	};
});

jest.mock("expo-file-system/legacy", () => ({
	copyAsync: jest.fn(async ({ from, to }) => {
		const { File } = jest.requireActual("expo-file-system");
		const copy = new File(to);
		copy.create();
		copy.write(await new File(from).bytes());
	}),
}));

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

jest.mock("expo-camera", () => {
	const { useEffect, useImperativeHandle } = jest.requireActual("react");
	const Camera = {
		requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
		getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
		takePictureAsync: jest.fn(),
	};
	function CameraView({ ref, onCameraReady }) {
		useImperativeHandle(ref, () => Camera, []);
		useEffect(() => void onCameraReady());
		return null;
	}
	return { Camera, CameraView };
});

// A shared file is kept for ten minutes, which must not keep the test running.
const realTimeout = setTimeout;
globalThis.setTimeout = Object.assign((call, delay, ...values) => {
	const timer = realTimeout(call, delay, ...values);
	return delay > 60_000 ? timer.unref() : timer;
}, realTimeout);

// As on a phone's Buffer. Libraries take one without it for Node's, and then expect Node's TextDecoder too.
// Node's own is left alone, as every test file in this process shares it.
globalThis.Buffer = new Proxy(Buffer, { get: (own, name) => name === "TYPED_ARRAY_SUPPORT" || own[name] });
