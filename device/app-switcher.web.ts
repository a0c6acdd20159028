function blurWhileHidden() {
	document.body.style.filter = document.hidden ? "blur(32px)" : "";
}

/** For the browser's tab previews. */
export async function hidePreview(hidden: boolean): Promise<void> {
	if (hidden) document.addEventListener("visibilitychange", blurWhileHidden);
	else document.removeEventListener("visibilitychange", blurWhileHidden);
}
