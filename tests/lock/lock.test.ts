import { createHash, randomUUID } from "node:crypto";
import fc from "fast-check";
import { createLock } from "@/core/lock/lock";
import { waitName } from "@/core/lock/rules";
import { scratchFolder } from "@/tests/support/library";
import { memoryStore } from "@/tests/support/memory-store";
import { openFileStore } from "@/tools/node/files";

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const PIN = "24681357";

function newPhone() {
	const clock = { wallMs: Date.UTC(2027, 0, 6), steadyMs: 500 * MINUTE };
	const phone = {
		clock,
		secureStore: memoryStore(),
		files: openFileStore(scratchFolder()),
		state: undefined,
		lock: undefined,
		pass(ms) {
			clock.wallMs += ms;
			clock.steadyMs += ms;
		},
		async launch() {
			phone.lock = createLock({
				secureStore: phone.secureStore,
				files: phone.files,
				newSalt: randomUUID,
				hashPin: async (pin, salt) => createHash("sha256").update(`${salt}:${pin}`).digest("hex"),
				now: () => ({ ...clock }),
				onChange: (state) => (phone.state = state),
			});
			await phone.lock.load();
		},
		async guess(times) {
			for (let i = 0; i < times; i++) await failsAs("wrong-pin", phone.lock.unlock("0000"));
		},
		statusAfter(absence, onErrand = false) {
			phone.lock.leave(onErrand);
			absence();
			phone.lock.comeBack();
			return phone.state.status;
		},
	};
	return phone;
}

const failsAs = (kind, promise) => expect(promise).rejects.toMatchObject({ kind });

async function openPhone(options = {}) {
	const phone = newPhone();
	await phone.launch();
	await phone.lock.turnOn(PIN);
	await phone.lock.setOptions(options);
	return phone;
}

async function lockedPhone(options = {}) {
	const phone = await openPhone(options);
	await phone.launch();
	return phone;
}

describe("the PIN", () => {
	test("is not asked for until one is set, and then at every launch", async () => {
		const phone = newPhone();
		await phone.launch();
		expect(phone.state).toEqual({ status: "open", options: null });
		expect(phone.statusAfter(() => phone.pass(99 * MINUTE))).toBe("open");
		await phone.lock.turnOn("0012");
		expect(phone.state.status).toBe("open");
		await phone.launch();
		expect(phone.state.status).toBe("locked");
		await failsAs("wrong-pin", phone.lock.unlock("00120"));
		expect(phone.state.status).toBe("locked");
		await phone.lock.unlock("0012");
		expect(phone.state.status).toBe("open");
	});

	test.each(["", "123", "123456789", "12a4", "12 34", "1234\n", "-123"])("cannot be %j", async (pin) => {
		const phone = newPhone();
		await phone.launch();
		await failsAs("invalid-pin", phone.lock.turnOn(pin));
		expect(phone.secureStore.items.size).toBe(0);
	});

	test("is stored only as a hash, salted afresh each time", async () => {
		const [one, two] = [await openPhone(), await openPhone()].map((phone) => phone.secureStore.items.get("lock"));
		expect(one).not.toContain(PIN);
		expect(JSON.parse(one).pinHash).not.toBe(JSON.parse(two).pinHash);
	});

	test("changes only with the current one, and the options stay", async () => {
		const phone = await openPhone({ lockTimeoutMin: 5 });
		await failsAs("wrong-pin", phone.lock.changePin("1111", "2222"));
		await failsAs("pin-exists", phone.lock.turnOn("2222"));
		await phone.lock.changePin(PIN, "3333");
		await phone.launch();
		await failsAs("wrong-pin", phone.lock.unlock(PIN));
		await phone.lock.unlock("3333");
		expect(phone.state).toEqual({ status: "open", options: { biometrics: false, lockTimeoutMin: 5 } });
	});

	test("is needed to turn the lock off, which leaves nothing stored", async () => {
		const phone = await openPhone();
		await failsAs("wrong-pin", phone.lock.turnOff("1111"));
		expect(phone.state.options).not.toBeNull();
		await phone.lock.turnOff(PIN);
		expect([phone.secureStore.items.size, await phone.files.list("")]).toEqual([0, []]);
		await phone.launch();
		expect(phone.state).toEqual({ status: "open", options: null });
	});

	test("is cleared from the keychain on the first launch after a reinstall", async () => {
		const phone = await lockedPhone();
		phone.files = openFileStore(scratchFolder());
		await phone.launch();
		expect(phone.state).toEqual({ status: "open", options: null });
		expect(phone.secureStore.items.size).toBe(0);
	});
});

describe("wrong PINs", () => {
	test("block input for 30 s at the fifth, the right PIN too, and twice as long at each one after", async () => {
		const phone = await lockedPhone();
		await phone.guess(4);
		expect(phone.lock.blockedMs()).toBe(0);
		for (const seconds of [30, 60, 120, 240, 480]) {
			await phone.guess(1);
			expect(phone.lock.blockedMs()).toBe(seconds * SECOND);
			phone.pass(seconds * SECOND - 1);
			await failsAs("blocked", phone.lock.unlock(PIN));
			phone.pass(1);
		}
		await phone.lock.unlock(PIN);
		await phone.launch();
		await phone.guess(4);
		expect(phone.lock.blockedMs()).toBe(0);
	});

	test("count at every prompt and across restarts", async () => {
		const phone = await lockedPhone();
		await phone.guess(2);
		await phone.launch();
		await failsAs("wrong-pin", phone.lock.checkPin("1111"));
		await failsAs("wrong-pin", phone.lock.changePin("1111", "2222"));
		await failsAs("wrong-pin", phone.lock.turnOff("1111"));
		phone.pass(10 * SECOND);
		await phone.launch();
		expect(phone.lock.blockedMs()).toBe(20 * SECOND);
	});

	test("made at once get five tries between them", async () => {
		const phone = await lockedPhone();
		const results = await Promise.allSettled([...Array(7).fill("0000"), PIN].map(phone.lock.unlock));
		expect(results.map(({ reason }) => reason.kind)).toEqual([
			...Array(5).fill("wrong-pin"),
			...Array(3).fill("blocked"),
		]);
	});

	test("cannot be told from the right one while nothing can be stored", async () => {
		const phone = await lockedPhone();
		phone.secureStore.broken.add("setItem");
		for (const pin of ["0000", PIN]) await expect(phone.lock.unlock(pin)).rejects.toThrow("setItem failed");
		expect(phone.state.status).toBe("locked");
	});

	async function blockedFor16Minutes() {
		const phone = await lockedPhone();
		await phone.guess(4);
		for (let n = 0; n < 6; n++) {
			phone.pass(phone.lock.blockedMs());
			await phone.guess(1);
		}
		expect(phone.lock.blockedMs()).toBe(16 * MINUTE);
		return phone;
	}

	test("end their block on time while the phone sleeps", async () => {
		const phone = await blockedFor16Minutes();
		phone.statusAfter(() => (phone.clock.wallMs += 10 * MINUTE));
		expect(phone.lock.blockedMs()).toBe(6 * MINUTE);
		phone.statusAfter(() => (phone.clock.wallMs += 6 * MINUTE));
		await phone.lock.unlock(PIN);
		expect(phone.state.status).toBe("open");
	});

	test.each([10, 16])("keep just the rest of their block over a reboot after %d min", async (minutes) => {
		const phone = await blockedFor16Minutes();
		phone.pass(minutes * MINUTE);
		phone.clock.steadyMs = 40 * SECOND;
		await phone.launch();
		expect(phone.lock.blockedMs()).toBe((16 - minutes) * MINUTE);
	});

	test("serve a block once, though the clock is set back and the phone rebooted", async () => {
		const phone = await blockedFor16Minutes();
		phone.clock.wallMs -= 9999 * MINUTE;
		phone.pass(16 * MINUTE);
		expect(phone.lock.blockedMs()).toBe(0);
		await phone.launch();
		phone.clock.steadyMs = 40 * SECOND;
		await phone.launch();
		expect(phone.lock.blockedMs()).toBe(0);
	});

	test("number 32 at most for someone who can set the date forward by a century", async () => {
		const phone = await lockedPhone();
		const today = phone.clock.wallMs;
		let guesses = 0;
		for (; phone.lock.blockedMs() === 0; guesses++) {
			phone.clock.wallMs = today;
			await phone.guess(1);
			phone.clock.wallMs = today + 36_525 * 24 * 60 * MINUTE;
			await phone.launch();
		}
		expect(guesses).toBe(32);
	});

	test("keep a block that version 1.0 stored", async () => {
		const phone = await lockedPhone();
		const { salt, pinHash } = JSON.parse(phone.secureStore.items.get("lock"));
		const block = { failedAttempts: 5, lockedUntil: phone.clock.steadyMs + 20 * SECOND };
		phone.secureStore.items.set(
			"lock",
			JSON.stringify({ salt, pinHash, biometrics: false, lockTimeoutMin: 0, ...block }),
		);
		await phone.launch();
		expect(phone.lock.blockedMs()).toBe(20 * SECOND);
		phone.pass(20 * SECOND);
		await phone.lock.unlock(PIN);
	});

	test("block for 30 real seconds, however the clock is set back and the app and the phone restarted", async () => {
		const step = fc.record({
			wait: fc.nat(9 * SECOND),
			shift: fc.integer({ min: -1e10, max: 0 }),
			restart: fc.constantFrom("none", "app", "phone"),
		});
		const property = fc.asyncProperty(fc.nat(MINUTE), fc.array(step), async (uptime, steps) => {
			const phone = await lockedPhone();
			phone.clock.steadyMs = uptime;
			await phone.guess(5);
			let waited = 0;
			for (const { wait, shift, restart } of steps) {
				if (restart === "phone") phone.clock.steadyMs = 0;
				phone.pass(wait);
				waited += wait;
				phone.clock.wallMs += shift;
				if (restart !== "none") await phone.launch();
				expect(phone.lock.blockedMs()).toBeGreaterThanOrEqual(30 * SECOND - waited);
				expect(phone.lock.blockedMs()).toBeLessThanOrEqual(30 * SECOND);
			}
		});
		await fc.assert(property, { seed: 1, numRuns: 60 });
	});

	test.each([
		[1, "1 s"],
		[30 * SECOND, "30 s"],
		[MINUTE, "1 min"],
		[65 * SECOND, "1 min 5 s"],
		[128 * MINUTE, "2 h 8 min"],
	])("word a wait of %d ms as %s", (ms, name) => expect(waitName(ms)).toBe(name));
});

describe("the timeout", () => {
	test("Immediately locks as the app leaves", async () => {
		const phone = await openPhone();
		phone.lock.leave(false);
		expect(phone.state.status).toBe("locked");
	});

	test.each([1, 5, 15])("of %d min locks after a longer absence only", async (lockTimeoutMin) => {
		const phone = await openPhone({ lockTimeoutMin });
		const away = (ms) => phone.statusAfter(() => phone.pass(ms));
		const limit = lockTimeoutMin * MINUTE;
		expect([away(limit), away(limit), away(limit + 1)]).toEqual(["open", "open", "locked"]);
	});

	test.each([
		[0, 2],
		[1, 2],
		[5, 5],
	])("of %d min lets an errand take %d", async (lockTimeoutMin, minutes) => {
		const phone = await openPhone({ lockTimeoutMin });
		const away = (ms) => phone.statusAfter(() => phone.pass(ms), true);
		expect([away(minutes * MINUTE), away(minutes * MINUTE + 1)]).toEqual(["open", "locked"]);
	});

	test.each([
		["the phone slept", { wallMs: 6 * MINUTE, steadyMs: SECOND }, "locked"],
		["the clock was set back", { wallMs: MINUTE, steadyMs: 6 * MINUTE }, "locked"],
		["the phone slept and the clock was set back", { wallMs: -MINUTE, steadyMs: SECOND }, "locked"],
		["the network nudged the clock", { wallMs: 9 * SECOND, steadyMs: 10 * SECOND }, "open"],
	])("holds when %s", async (_, { wallMs, steadyMs }, status) => {
		const phone = await openPhone({ lockTimeoutMin: 5 });
		const absence = () => {
			phone.clock.wallMs += wallMs;
			phone.clock.steadyMs += steadyMs;
		};
		expect(phone.statusAfter(absence)).toBe(status);
	});

	test("covers an unlock that finished after the app had left", async () => {
		const phone = await lockedPhone();
		const unlocking = phone.lock.unlock(PIN);
		phone.lock.leave(false);
		await unlocking;
		phone.pass(SECOND);
		phone.lock.comeBack();
		expect(phone.state.status).toBe("locked");
	});
});

describe("biometrics", () => {
	const recognised = async () => true;

	test("unlock only when enabled and recognised, and clear the count", async () => {
		const without = await lockedPhone();
		await without.lock.unlockWithBiometrics(recognised);
		expect(without.state.status).toBe("locked");

		const phone = await lockedPhone({ biometrics: true });
		await phone.guess(4);
		await phone.lock.unlockWithBiometrics(async () => false);
		expect(phone.state.status).toBe("locked");
		await phone.lock.unlockWithBiometrics(recognised);
		expect(phone.state.status).toBe("open");
		await phone.guess(4);
		expect(phone.lock.blockedMs()).toBe(0);
	});

	test("wait for a block to end", async () => {
		const phone = await lockedPhone({ biometrics: true });
		await phone.guess(5);
		await phone.lock.unlockWithBiometrics(recognised);
		expect(phone.state.status).toBe("locked");
	});
});

describe("a secure store that fails", () => {
	test.each([
		["cannot be read", (store) => store.broken.add("getItem")],
		["has lost the PIN", (store) => store.items.clear()],
		["holds nonsense", (store) => store.items.set("lock", "{}")],
	])("keeps the app shut when it %s", async (_, damage) => {
		const phone = await lockedPhone();
		damage(phone.secureStore);
		await phone.launch();
		await failsAs("no-pin", phone.lock.unlock(PIN));
		await failsAs("pin-exists", phone.lock.turnOn("1111"));
		expect(phone.statusAfter(() => phone.pass(MINUTE))).toBe("unreadable");
	});

	test("can be tried again", async () => {
		const phone = await lockedPhone();
		phone.secureStore.broken.add("getItem");
		await phone.launch();
		phone.secureStore.broken.clear();
		await phone.lock.load();
		await phone.lock.unlock(PIN);
		expect(phone.state.status).toBe("open");
	});

	test("is no obstacle while the lock is off, and leaves it off", async () => {
		const phone = newPhone();
		for (const method of ["getItem", "setItem", "removeItem"]) phone.secureStore.broken.add(method);
		await phone.launch();
		await expect(phone.lock.turnOn(PIN)).rejects.toThrow("setItem failed");
		await phone.launch();
		expect(phone.state).toEqual({ status: "open", options: null });
	});
});
