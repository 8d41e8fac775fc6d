export const layersMessages = {} as const;
