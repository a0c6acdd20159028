// expo-print's printToFileAsync, after PrintModule.kt, ExpoPrintToFile.swift and each one's PrintOptions.
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

export const printFolder = () => new Directory(Paths.cache, "Print");

/** Each page that was printed, with the paper that it got. `render` may be replaced, to fail or to wait. */
export const printer = { jobs: [], render: async () => true };

const coded = (code, message) => Object.assign(new Error(message), { code });

/** The ways in which this platform's printing fails, as replacements for `render`. */
export const FAILURES = Object.entries(
	Platform.select({
		android: {
			"an unwritten file": () => Promise.reject(coded("ERR_PDF_WRITE", "An error occured while writing the PDF data")),
		},
		ios: {
			"an unsaved file": () => Promise.reject(coded("ERR_PDF_SAVING", "Error occurred while saving the PDF")),
			"no data, which resolves": async () => false,
		},
	}),
);

async function printToFileAsync({ html = "", width = 612, height = 792, margins = {} }) {
	const isAndroid = Platform.OS === "android";
	// Android takes whole points, and has no margins.
	const paper = isAndroid ? { width: Math.trunc(width), height: Math.trunc(height) } : { width, height, ...margins };
	// The page is loaded with no base address, so it reaches no file.
	printer.jobs.push({ paper, html: html.replace(/<img[^>]* src="(?!data:)[^>]*>/g, "") });
	if (!(await printer.render())) return {};
	const file = new File(printFolder(), `${printer.jobs.length}.pdf`);
	file.create({ intermediates: true });
	file.write(new Uint8Array(Buffer.from(`%PDF job ${printer.jobs.length}`)));
	return { uri: file.uri, numberOfPages: 1 };
}

jest.doMock("expo-print", () => ({ printToFileAsync }));
