// Hermes has no SQLite or files here. So a run on Node tapes each call and its answer, and Hermes must make the same calls.

const write = (value) =>
	JSON.stringify(value ?? null, (_, item) => (item instanceof Uint8Array ? { bytes: Array.from(item) } : item));
const read = (text) => JSON.parse(text, (_, item) => (item?.bytes ? new Uint8Array(item.bytes) : item));

const PORTS = { database: ["exec", "run", "all"], files: ["write", "size", "remove"] };

const portsOf = (method) =>
	Object.fromEntries(
		Object.entries(PORTS).map(([port, names]) => [
			port,
			Object.fromEntries(names.map((name) => [name, method(port, name)])),
		]),
	);

export const recording = (real, tape) =>
	portsOf((port, name) => async (...values) => {
		const answer = await real[port][name](...values);
		(tape[write([name, values])] ??= []).push(write(answer));
		return answer;
	});

export const replaying = (tape) =>
	portsOf((_, name) => async (...values) => {
		const call = write([name, values]);
		if (!tape[call]?.length) throw new Error(`Node made no such call: ${call}`);
		return read(tape[call].shift());
	});
