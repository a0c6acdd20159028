import { createLine } from "@/server/line";

test("a job that leaves the line never runs, and one that has started runs on", async () => {
	const line = createLine(1);
	const leaving = new AbortController();
	const started = [];
	const job = (name) => async () => (started.push(name), await new Promise(setImmediate), name);
	const results = Promise.allSettled([
		line.join(job("running"), leaving.signal),
		line.join(job("waiting"), leaving.signal),
		line.join(() => Promise.reject(new Error("failed")), new AbortController().signal),
		line.join(job("staying"), new AbortController().signal),
	]);
	expect(line.length()).toBe(4);
	leaving.abort();
	expect(line.length()).toBe(3);
	await expect(line.join(job("late"), leaving.signal)).rejects.toBeDefined();
	expect((await results).map(({ status }) => status)).toEqual(["fulfilled", "rejected", "rejected", "fulfilled"]);
	expect([started, line.length()]).toEqual([["running", "staying"], 0]);
});
