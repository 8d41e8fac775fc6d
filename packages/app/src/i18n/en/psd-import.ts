export const psdImportMessages = {} as const;
