export const launchMessages = {
  appName: "Filbert",
  failedTitle: "Something went wrong",
  failedMessage:
    "Your saved artworks are safe. If this keeps happening, check that your phone has free storage.",
  preferencesNotSaved: "Your settings couldn't be saved. Free up some storage.",
} as const;
