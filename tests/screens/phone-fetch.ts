/** Is called with what Expo's fetch hands to native code: `(url, init, bytes)`. Resolves to `{ status, text }`. */
export const nativeFetch = jest.fn();

/** Swaps Node's Request and FormData for a phone's, so that everything above native code runs as it does there. */
export function installPhoneFetch() {
	const { default: PhoneFormData } = jest.requireActual("react-native/Libraries/Network/FormData");
	globalThis.FormData = jest.requireActual("expo/src/winter/FormData").installFormDataPatch(PhoneFormData);
	const { Headers, Request, Response } = jest.requireActual("whatwg-fetch");
	Object.assign(globalThis, { Headers, Request, Response });

	let reply;
	const native = globalThis.expo.modules.ExpoFetchModule;
	native.NativeRequest.prototype.start = async (...request) => void (reply = await nativeFetch(...request));
	Object.defineProperties(native.NativeResponse.prototype, {
		status: { get: () => reply.status },
		_rawHeaders: { value: [["content-type", "application/json"]] },
		text: { value: async () => reply.text },
	});
}
