import type { Choice } from "@/core/changes";
import type { KeyFields } from "@/core/library/fields";
import type { FieldName } from "./headings";
import type { ListedKey } from "./listed-keys";

// How the user can overrule what a row does. Each id starts with the row's number.

export const nameOf = ({ label, code }: KeyFields) => (code && code !== label ? `${label} (${code})` : label);

export const leaveOut = (row: number): Choice => ({ id: `${row}:skip`, action: "Leave out", outcome: "Left out." });

export const addAnyway = (row: number): Choice => ({
	id: `${row}:add`,
	action: "Add as a new key",
	outcome: "Added as a new key.",
});

export const keepId = (row: number, field: FieldName) => `${row}:keep:${field}`;

export const updateInstead = (row: number, key: ListedKey): Choice => ({
	id: `${row}:update:${key.id}`,
	action: `Update ${nameOf(key)}`,
	outcome: `Updates ${nameOf(key)} instead.`,
});

export const leavesOut = (id: string) => /^\d+:(skip|keep)/.test(id);
