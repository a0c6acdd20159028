/** Lets the screen draw and take touches in the middle of long work. */
export const breathe = (milliseconds = 0) => new Promise<void>((resolve) => setTimeout(resolve, milliseconds));
