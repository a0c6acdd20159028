/** Milliseconds that setting the date cannot change. React Native counts them from the phone's boot, not the app's. */
export const steadyNow = () => performance.now();
