export const cropMessages = {} as const;
