/** A browser's camera and pickers hand over their data in memory, so there are no copies to remove. */
export async function clearCaches(): Promise<void> {}
