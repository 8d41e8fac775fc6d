// Record layouts follow PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3.

export const MAX_ZIP_ENTRY_COUNT = 500_000;

export interface RecordType {
  readonly signature: number;
  /** The size of the record's fixed part. */
  readonly byteCount: number;
}

export const LOCAL_HEADER: RecordType = { signature: 0x04034b50, byteCount: 30 };
export const DIRECTORY_HEADER: RecordType = { signature: 0x02014b50, byteCount: 46 };
export const ZIP64_END_RECORD: RecordType = { signature: 0x06064b50, byteCount: 56 };
export const ZIP64_LOCATOR: RecordType = { signature: 0x07064b50, byteCount: 20 };
export const END_RECORD: RecordType = { signature: 0x06054b50, byteCount: 22 };

export const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field has this value when the real one is in a Zip64 record or extra field. */
export const ZIP64_SENTINEL = 0xffffffff;

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

export function writeUint64(view: DataView, offset: number, value: number): void {
  view.setUint32(offset, value % 2 ** 32, true);
  view.setUint32(offset + 4, Math.floor(value / 2 ** 32), true);
}
