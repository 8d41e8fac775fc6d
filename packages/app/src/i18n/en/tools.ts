export const toolsMessages = {} as const;
