export const colorMessages = {} as const;
