async function centreOf(control) {
	await control.click({ trial: true });
	const { x, y, width, height } = await control.boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Two taps on a control or a point, the second a little off and only once `between` has seen the screen change.
 * The guard's timer is held meanwhile, so that a slow machine cannot turn them into two deliberate taps.
 */
export async function doubleTap(page, control, between = async () => undefined) {
	// The first tap must not be taken for the second half of an earlier one, nor aim at a screen that is still settling.
	await page.waitForTimeout(500);
	const { x, y } = "x" in control ? control : await centreOf(control);
	await page.evaluate(() => {
		const start = window.setTimeout;
		const held = [];
		window.setTimeout = (job, ms, ...rest) => (ms === 400 ? -held.push(job) : start(job, ms, ...rest));
		window.endDoubleTap = () => {
			window.setTimeout = start;
			for (const job of held) job();
		};
	});
	await page.mouse.click(x, y);
	await between();
	await page.mouse.click(x + 5, y - 4);
	await page.evaluate(() => window.endDoubleTap());
}

/** How many taps a job takes. Typing and the system's own pickers are not counted. */
export async function countTaps(page, job) {
	await page.evaluate(() => {
		window.taps = 0;
		window.onpointerup = () => window.taps++;
	});
	await job();
	return page.evaluate(() => window.taps);
}
