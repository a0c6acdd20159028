import { traceOf } from "@/server/errors";

test("an unexpected error is logged by its place in the code, without its message", () => {
	const trace = traceOf(new SyntaxError('Unexpected token in\n    at "[0.0123, secret]"'));
	expect(trace.name).toBe("SyntaxError");
	expect(trace.frames[0]).toContain("errors.test.ts");
	expect(JSON.stringify(trace)).not.toContain("secret");
});
