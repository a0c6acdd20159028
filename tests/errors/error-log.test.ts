import fc from "fast-check";
import { keepErrorsWith, logError, logged, type LoggedError } from "@/core/error-log";
import { Failure } from "@/core/failure";

let entries: LoggedError[];
beforeEach(() => {
	entries = [];
	keepErrorsWith((entry) => entries.push(entry));
});

test("an entry has the place, the kinds and where the first cause was thrown", () => {
	function writePhoto() {
		return Object.assign(new TypeError("no space left for Shed padlock"), { code: "ENOSPC" });
	}
	logError("save", new Failure("not-saved", "Shed padlock was not saved.", { cause: writePhoto() }));
	expect(entries).toMatchObject([{ place: "save", kinds: ["not-saved", "TypeError ENOSPC", "storage-full"] }]);
	expect(entries[0].frames[0]).toMatch(/^writePhoto /);
});

test("an expected failure is not logged", () => {
	logError("unlock", new Failure("wrong-pin", "Wrong PIN."));
	expect(entries).toEqual([]);
});

test("a logged rejection goes on with its fallback", async () => {
	expect(await Promise.reject(new Error()).catch(logged("read", null))).toBeNull();
	expect(entries).toMatchObject([{ place: "read", kinds: ["Error"] }]);
});

test("nothing that an error quotes reaches the log", () => {
	const noise = fc.constantFrom("", "\n", "\r\n", "\n    at ", "Error", ": ", " (a.ts:1:2)");
	const quoting = fc.tuple(noise, noise, noise).map((parts) => parts.join("SECRET"));
	const carriers = [
		(text: string) => text,
		(text: string) => new Error(text),
		(text: string) => ({ name: text, code: "ESECRET", message: text }),
		(text: string) => Object.assign(new Error(text), { name: "SECRET", code: "SECRET" }),
		(text: string) => Object.assign(new Error(text), { message: "reworded" }),
		(text: string) => new Failure("damaged", text, { cause: new SyntaxError(text, { cause: text }) }),
	];
	fc.assert(
		fc.property(quoting, fc.constantFrom(...carriers), (text, carry) => {
			entries = [];
			logError("anywhere", carry(text));
			expect(entries).toHaveLength(1);
			expect(JSON.stringify(entries)).not.toContain("SECRET");
		}),
		{ seed: 1, numRuns: 300 },
	);
});
