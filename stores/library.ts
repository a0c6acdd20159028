import { create } from "zustand";
import { logError } from "@/core/error-log";
import { messageOf } from "@/core/failure";
import { type Library, openLibrary } from "@/core/library/library";
import { createQueue } from "@/core/queue";
import { deviceLibraryParts } from "@/device/library";
import { followKeysInDrafts } from "./follow-keys";
import { refreshLibraryQueries } from "./queries";

export const useOpenLibrary = create<{ library?: Library; error?: string }>(() => ({}));

const inTurn = createQueue();

export const openDeviceLibrary = () =>
	inTurn(async () => {
		if (useOpenLibrary.getState().library) return;
		try {
			const library = await openLibrary(await deviceLibraryParts());
			library.onKeysChanged(refreshLibraryQueries);
			followKeysInDrafts(library);
			useOpenLibrary.setState({ library }, true);
		} catch (error) {
			logError("open the library", error);
			useOpenLibrary.setState({ error: messageOf(error) }, true);
		}
	});
