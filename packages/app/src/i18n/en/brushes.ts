export const brushesMessages = {} as const;
