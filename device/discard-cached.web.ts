export const discardCached = (uri: string) => URL.revokeObjectURL(uri);
