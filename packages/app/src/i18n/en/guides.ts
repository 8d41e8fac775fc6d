export const guidesMessages = {} as const;
