/** Steady while the page is open. A reload takes a new origin from the wall clock: a browser has nothing better. */
export const steadyNow = () => performance.timeOrigin + performance.now();
