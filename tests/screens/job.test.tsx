import { Failure } from "@/core/failure";
import { whileAwake } from "@/device/keep-awake";
import { createJob, endAllJobs } from "@/stores/job";

// As in the package's three platforms: a set of tags. A browser grants late, may refuse, and throws at an unknown tag.
const mockScreen = { tags: new Set(), refuses: false };
jest.mock("expo-keep-awake", () => ({
	async activateKeepAwakeAsync(tag) {
		await new Promise(setImmediate);
		if (mockScreen.refuses) throw new Error("NotAllowedError");
		mockScreen.tags.add(tag);
	},
	async deactivateKeepAwake(tag) {
		if (!mockScreen.tags.delete(tag)) throw new Error("ERR_KEEP_AWAKE_TAG_INVALID");
	},
}));

async function isAwake() {
	for (let turn = 0; turn < 3; turn++) await new Promise(setImmediate);
	return mockScreen.tags.size > 0;
}

function gate() {
	let open;
	return { passed: new Promise((resolve) => (open = resolve)), open };
}

afterEach(async () => {
	mockScreen.refuses = false;
	expect(await isAwake()).toBe(false);
});

test("the screen stays on while a job works, and may sleep while it waits for an answer", async () => {
	const job = createJob();
	const [reading, saving] = [gate(), gate()];
	const ended = job.start("reading", async ({ ask }) => {
		await reading.passed;
		const word = await ask((answer) => ({ name: "word", answer }));
		await saving.passed;
		return word;
	});
	expect(await isAwake()).toBe(true);
	reading.open();
	expect(await isAwake()).toBe(false);
	job.useJob.getState().step.answer("yes");
	expect(await isAwake()).toBe(true);
	saving.open();
	await ended;
	expect(job.useJob.getState()).toEqual({ outcome: { name: "done", result: "yes" } });
});

test("the screen may sleep under a share sheet that is left open", async () => {
	const sheet = gate();
	const ended = createJob().start("writing", async ({ letSleep }) => {
		letSleep();
		await sheet.passed;
	});
	expect(await isAwake()).toBe(false);
	sheet.open();
	await ended;
});

test("work that ends first leaves the screen on for the rest", async () => {
	const slow = gate();
	const measuring = whileAwake(() => slow.passed);
	await createJob().start("writing", async () => undefined);
	expect(await isAwake()).toBe(true);
	slow.open();
	await measuring;
});

test("a job runs where the screen cannot be kept on, and a second start is ignored", async () => {
	mockScreen.refuses = true;
	const job = createJob();
	await Promise.all([job.start("writing", async () => "first"), job.start("writing", async () => "second")]);
	expect(job.useJob.getState().outcome).toEqual({ name: "done", result: "first" });
});

test.each([
	["progress", ({ progress }) => progress("writing", 0.5)],
	["a question", ({ ask }) => ask(() => ({ name: "word" }))],
])("cancelling stops a job at %s", async (_, pause) => {
	const job = createJob();
	const save = jest.fn();
	job.start("writing", (controls) => pause(controls).then(save));
	await job.cancel();
	expect(save).not.toHaveBeenCalled();
	expect(job.useJob.getState()).toEqual({ outcome: { name: "cancelled", message: "Cancelled. Nothing was changed." } });
});

test("a failure ends the job with its message, which endAllJobs forgets", async () => {
	const job = createJob();
	await job.start("writing", () => Promise.reject(new Failure("damaged", "It is damaged.")));
	expect(job.useJob.getState().outcome).toEqual({ name: "failed", message: "It is damaged." });
	await endAllJobs();
	expect(job.useJob.getState().outcome).toBeUndefined();
});
