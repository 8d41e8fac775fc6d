// ag-psd accepts compressed layers, but compresses the composite itself in one synchronous call,
// which takes seconds without a JIT. So it writes a 1×1 document, whose size and composite are
// then replaced. The offsets are those of Adobe's Photoshop File Formats Specification.
import { type Psd, writePsdUint8Array } from "ag-psd";

import { concatenateBytes, countBytes, createDataView } from "./bytes";
import {
  type ChannelName,
  type CompressedPixels,
  compressPixels,
  getChannelChunks,
} from "./psd-channels";

const HEIGHT_OFFSET = 14;
const WIDTH_OFFSET = 18;

interface CompressedComposite {
  readonly strips: readonly CompressedPixels[];
  readonly hasAlpha: boolean;
}

export function serializePsd(psd: Psd, { strips, hasAlpha }: CompressedComposite): Uint8Array {
  // ag-psd declares an alpha channel when a pixel is not opaque.
  const pixel = { width: 1, height: 1, data: Uint8Array.of(0, 0, 0, hasAlpha ? 0 : 255) };
  const bytes = writePsdUint8Array({ ...psd, width: 1, height: 1, imageData: pixel });
  const header = createDataView(bytes);
  header.setUint32(HEIGHT_OFFSET, psd.height);
  header.setUint32(WIDTH_OFFSET, psd.width);

  // The composite's channels end the file.
  const channelNames: ChannelName[] = ["red", "green", "blue"];
  if (hasAlpha) channelNames.push("alpha");
  const pixelByteCount = countBytes(getChannelChunks([compressPixels(pixel)], channelNames));
  return concatenateBytes([
    bytes.subarray(0, -pixelByteCount),
    ...getChannelChunks(strips, channelNames),
  ]);
}
