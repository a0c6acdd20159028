/** Milliseconds that setting the date cannot change. They count from the phone's boot, and pause while it sleeps. */
export const steadyNow = () => performance.now();
