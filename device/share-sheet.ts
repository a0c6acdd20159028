import { shareAsync } from "expo-sharing";

/** The sheet takes the name from the file itself. Neither system says whether the file was taken. */
export const openShareSheet = (uri: string, name: string, mimeType: string) =>
	shareAsync(uri, { mimeType, dialogTitle: name });
