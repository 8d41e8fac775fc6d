// What an artwork has and a PSD has no field for is stored in the file's XMP packet.
import type { Psd } from "ag-psd";

import type { Background } from "../artwork/artwork";

interface PsdMetadata {
  /** The artwork's own background, which the export may have left out. */
  readonly background: Background;
  /** Whether the export added the bottom layer as a white background. */
  readonly hasBackgroundLayer: boolean;
  /** The PSD layer id of the fill reference. */
  readonly referenceLayerId: number | null;
}

export function formatPsdMetadata(metadata: PsdMetadata): string {
  const properties = Object.entries(metadata)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `<filbert:${name}>${value}</filbert:${name}>`);
  return [
    '<x:xmpmeta xmlns:x="adobe:ns:meta/">',
    '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">',
    '<rdf:Description rdf:about="" xmlns:filbert="urn:filbert:psd:1#">',
    ...properties,
    "</rdf:Description></rdf:RDF></x:xmpmeta>",
  ].join("\n");
}

/** A file from another editor has a transparent background and no fill reference. */
export function parsePsdMetadata({ imageResources }: Psd): PsdMetadata {
  function readProperty(name: keyof PsdMetadata): string | undefined {
    return imageResources?.xmpMetadata?.match(`<filbert:${name}>(\\w+)<`)?.[1];
  }

  const referenceLayerId = readProperty("referenceLayerId");
  return {
    background: readProperty("background") === "white" ? "white" : "transparent",
    hasBackgroundLayer: readProperty("hasBackgroundLayer") === "true",
    referenceLayerId: referenceLayerId === undefined ? null : Number(referenceLayerId),
  };
}
