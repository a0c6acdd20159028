/** In a browser, sharing is a download. */
export async function openShareSheet(uri: string, name: string, mimeType: string): Promise<void> {
	Object.assign(document.createElement("a"), { href: uri, download: name, type: mimeType }).click();
}
