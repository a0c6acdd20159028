import { FEATURE_COUNT } from "@/core/recognition/trace/features";
import type { Network } from "./network";

const names = (prefix: string, count: number) => Array.from({ length: count }, (_, n) => `${prefix}${n}`);

/** An empty name stands for 1. */
function sumOf(weights: ArrayLike<number>, values: string[]): string {
	const terms = values.flatMap((name, n) => {
		const weight = Number(weights[n].toFixed(3));
		return weight === 0 ? [] : [name ? `${weight} * ${name}` : `${weight}`];
	});
	return terms.join(" + ").replaceAll("+ -", "- ") || "0";
}

/** The network as straight-line code, which Hermes runs several times faster than loops over weights. */
export function sourceOf(name: string, { first, second, last }: Network): string {
	const features = names("c", FEATURE_COUNT);
	const conditions = names("", first[0].length - FEATURE_COUNT).map((n) => `conditions[${n}]`);
	const hidden = names("h", first.length + second.length);
	const sums = [
		...first.map((unit, n) => `b${n} + ${sumOf(unit, features)}`.replace("+ -", "- ")),
		...second.map((unit) => sumOf(unit, [...hidden.slice(0, first.length), ""])),
	];
	const used = features.filter((_, n) => first.some((unit) => Number(unit[n].toFixed(3)) !== 0));
	return [
		"// Written by tools/edge-model/fit.ts from made-up pictures. Do not edit.",
		'import type { EdgeModel } from "./evidence";',
		"",
		"// prettier-ignore",
		`export const ${name}Model: EdgeModel = (conditions, verdict) => {`,
		...first.map((unit, n) => `\tconst b${n} = ${sumOf(unit.subarray(FEATURE_COUNT), conditions)};`),
		"\treturn (features) => {",
		`\t\tconst ${used.map((cue) => `${cue} = features[${cue.slice(1)}]`).join(", ")};`,
		...sums.map((sum, n) => `\t\tlet h${n} = ${sum};\n\t\tif (h${n} < 0) h${n} = 0;`),
		...last.map((unit, n) => `\t\tverdict[${n}] = ${sumOf(unit, [...hidden, ""])};`),
		"\t};",
		"};",
		"",
	].join("\n");
}
