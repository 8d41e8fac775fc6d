export const launchMessages = {
  appName: "Filbert",
  failedTitle: "Filbert couldn't start",
  failedMessage: "Your artworks are safe. Check that your phone has free storage, then try again.",
  preferencesNotSaved: "Your settings couldn't be saved. Free up some storage.",
} as const;
