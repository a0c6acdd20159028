import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import type { LibraryParts } from "@/core/library/library";
import { openDatabase } from "./database";
import { files } from "./files";

export async function deviceLibraryParts(): Promise<LibraryParts> {
	return { database: await openDatabase(), files, storage: AsyncStorage, now: () => new Date(), newId: randomUUID };
}
