export const galleryMessages = {} as const;
