import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { PAPER } from "@/core/audit/pages";
import { files } from "./files";
import { shareFile } from "./share";

const { width, height, margin } = PAPER;

/** Prints the page to a PDF and hands that to the share sheet, unless `beforeSharing` throws. */
export const sharePdf = (name: string, html: string, beforeSharing: () => Promise<void>) =>
	shareFile(name, "application/pdf", async (path) => {
		// iOS takes its margins from here, Android from the page's style.
		const margins = { top: margin, right: margin, bottom: margin, left: margin };
		const printed = new File((await printToFileAsync({ html, width, height, margins })).uri);
		try {
			await files.write(path, await printed.bytes());
			await beforeSharing();
		} finally {
			printed.delete();
		}
	});
