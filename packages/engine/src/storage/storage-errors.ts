export class ArtworkDamagedError extends Error {
  constructor(artworkId: string, reason: string) {
    super(`artwork ${artworkId} is damaged: ${reason}`);
    this.name = "ArtworkDamagedError";
  }
}

export class ArtworkVersionError extends Error {
  constructor(artworkId: string, formatVersion: number) {
    super(`artwork ${artworkId} has the unsupported formatVersion ${formatVersion}`);
    this.name = "ArtworkVersionError";
  }
}
