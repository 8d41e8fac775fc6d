export const lineArtMessages = {} as const;
