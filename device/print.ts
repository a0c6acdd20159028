import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { PAPER } from "@/core/audit/pages";
import { Failure } from "@/core/failure";
import { files } from "./files";
import { shareFile } from "./share";

const { width, height, margin } = PAPER;

async function print(html: string): Promise<File> {
	// iOS takes its margins from here, Android from the page's style.
	const margins = { top: margin, right: margin, bottom: margin, left: margin };
	try {
		// When iOS renders nothing, it resolves with no uri, which File refuses.
		return new File((await printToFileAsync({ html, width, height, margins })).uri);
	} catch (cause) {
		// Neither platform says why: a full disk and a page too large to render look alike.
		throw new Failure("print", "The PDF could not be made. Free some storage, or choose fewer keys.", { cause });
	}
}

/** Prints the page to a PDF and hands that to the share sheet, unless `beforeSharing` throws. */
export const sharePdf = (name: string, html: string, beforeSharing: () => Promise<void>) =>
	shareFile(name, "application/pdf", async (path) => {
		const printed = await print(html);
		try {
			await files.write(path, await printed.bytes());
			await beforeSharing();
		} finally {
			printed.delete();
		}
	});
