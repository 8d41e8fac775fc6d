export type PsdErrorReason =
  | "damaged"
  | "truncated"
  | "fileTooLarge"
  | "canvasTooLarge"
  | "layerTooLarge"
  | "unsupportedColorMode";

/** A PSD that cannot be imported in any form. */
export class PsdError extends Error {
  constructor(
    readonly reason: PsdErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = "PsdError";
  }
}

/** Runs a decoder of ag-psd or fflate, which report malformed data with untyped errors. */
export function runDecoder<Result>(decodeData: () => Result): Result {
  try {
    return decodeData();
  } catch (error) {
    throw new PsdError("damaged", `PSD data is malformed: ${String(error)}`, { cause: error });
  }
}
