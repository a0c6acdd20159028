import { create } from "zustand";
import { createLock, type LockState } from "@/core/lock/lock";
import { files } from "@/device/files";
import { hashPin, newSalt } from "@/device/pin-hash";
import { secureStore } from "@/device/secure-store";
import { steadyNow } from "@/device/steady-clock";

export const useLock = create<LockState>(() => ({ status: "loading", options: null }));

export const lock = createLock({
	secureStore,
	files,
	newSalt,
	hashPin,
	now: () => ({ wallMs: Date.now(), steadyMs: steadyNow() }),
	onChange: useLock.setState,
});
