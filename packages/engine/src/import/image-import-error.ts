type RefusalReason =
  | "empty"
  | "notImage"
  | "psd"
  | "truncated"
  | "damaged"
  | "fileTooLarge"
  | "imageTooLarge"
  | "undecodable";

/** The file itself cannot be imported, so a retry would fail too. */
export class ImageImportError extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = "ImageImportError";
  }
}
