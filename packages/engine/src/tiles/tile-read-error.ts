/** The file system refused a read, so the tile's pixels are unknown rather than lost. */
export class TileReadError extends Error {
  constructor(path: string, options?: ErrorOptions) {
    super(`tile file ${path} could not be read`, options);
    this.name = "TileReadError";
  }
}

/**
 * Runs `draw`, and calls `onError` if it needs an unreadable tile. Only for pixels that are
 * displayed: whatever is stored or exported must fail instead.
 */
export function catchTileReadError(draw: () => void, onError?: () => void): void {
  try {
    draw();
  } catch (error) {
    if (!(error instanceof TileReadError)) throw error;
    onError?.();
  }
}
