// What a phone has and this older Hermes lacks. The TextDecoder is Expo's own, which takes UTF-8 only.
import { TextDecoder } from "expo/src/winter/TextDecoder";

const BASE64 = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";

globalThis.TextDecoder = TextDecoder;

globalThis.TextEncoder = class {
	encode = (text) => Uint8Array.from(unescape(encodeURIComponent(text)), (letter) => letter.charCodeAt(0));
};

globalThis.atob = (text) =>
	text.replace(/.{4}/g, (group) => {
		const bits = [0, 1, 2, 3].reduce((sum, place) => sum * 64 + Math.max(0, BASE64.indexOf(group[place])), 0);
		return String.fromCharCode(bits >> 16, (bits >> 8) & 255, bits & 255).slice(0, group.split("=")[0].length - 1);
	});

// eslint-disable-next-line no-extend-native
Object.defineProperty(Array.prototype, "at", {
	value(index) {
		return this[index < 0 ? this.length + index : index];
	},
});

Promise.allSettled = (promises) => Promise.all(promises.map((promise) => promise.catch(() => undefined)));
