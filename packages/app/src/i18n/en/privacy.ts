export const privacyMessages = {
  title: "Your data",
  footnote: "Filbert has no account. Its server knows you only by this random ID.",
  anonymousId: "Anonymous ID",
  deleteMyData: "Delete my data",
  dialogTitle: "Delete your data?",
  dialogMessage:
    "This erases your Studio Assist requests and reports from the server and gives you a new ID. A subscription and its image count stay.",
  keepArtworks: "Keep my artworks",
  artworksKept: "They stay on this phone.",
  artworksDeleted: "Every artwork on this phone is deleted for good.",
  deleted: "Your data was deleted.",
  needsConnection: "Needs a connection. Nothing on this phone was deleted.",
  failed: "Your data couldn't be deleted. Try again.",
} as const;
