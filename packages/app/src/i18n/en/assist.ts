export const assistMessages = {} as const;
