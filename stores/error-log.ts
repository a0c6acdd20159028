import AsyncStorage from "@react-native-async-storage/async-storage";
import { keepErrorsWith, type LoggedError } from "@/core/error-log";
import { createHistory } from "@/core/history";

type Entry = LoggedError & { at: string };

const history = createHistory<Entry>("error-log", 50);

const isSame = (a: LoggedError, b: LoggedError) => a.place === b.place && `${a.kinds}` === `${b.kinds}`;

/** An error that repeats keeps its latest entry alone, so that it pushes no other out. */
export const startErrorLog = () =>
	keepErrorsWith((error) => {
		const entry = { ...error, at: new Date().toISOString() };
		history
			.revise(AsyncStorage, (entries) => [entry, ...entries.filter((older) => !isSame(older, entry))])
			// A log that cannot be written has nowhere to say so.
			.catch(() => undefined);
	});

/** Newest first, and empty when nothing has gone wrong. */
export async function readErrorLog(): Promise<string> {
	const entries = await history.list(AsyncStorage);
	return entries
		.map(({ at, place, kinds, frames }) => [at, `${place}: ${kinds.join(", ")}`, ...frames].join("\n"))
		.join("\n\n");
}
