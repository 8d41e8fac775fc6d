export const timelapseMessages = {} as const;
