import { useEffect } from "react";
import { useAction } from "./useAction";
import { useLibrary } from "./useLibrary";

/** An action whose error stands only until the key is next saved, from whichever screen. */
export function useActionOnKey(keyId: string) {
	const library = useLibrary();
	const action = useAction();
	const { clearError } = action;
	useEffect(() => library.onKeysChanged((keyIds) => keyIds.has(keyId) && clearError()), [library, keyId, clearError]);
	return action;
}
