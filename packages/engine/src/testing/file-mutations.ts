// A mutation is a function that changes a Map of bytes by path in place.
import fc from "fast-check";

/** `PROPERTY_RUN_COUNT=5000` searches for longer than `npm test` does. */
export const PROPERTY_OPTIONS = { seed: 1, numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 20) };

function pickItem(items, index) {
  return items[index % items.length];
}

const indexArbitrary = fc.noBias(fc.nat());

const BYTE_FAULTS = {
  truncate: (bytes, offset) => bytes.slice(0, offset),
  zeroBlock: (bytes, offset) => bytes.slice().fill(0, offset, offset + 16),
  deleteFile: () => undefined,
};

/** What a failing disk or an interrupted copy does to one file. */
export const fileDamageArbitrary = fc
  .tuple(indexArbitrary, indexArbitrary, fc.constantFrom(...Object.keys(BYTE_FAULTS)))
  .map(([fileIndex, offset, fault]) => (files) => {
    const [path, bytes] = pickItem([...files], fileIndex);
    const damagedBytes = BYTE_FAULTS[fault](bytes, offset % bytes.length);
    if (damagedBytes === undefined) files.delete(path);
    else files.set(path, damagedBytes);
  });

/** Returns the parent and key of each value inside `json`, at any depth. */
function listJsonFields(json) {
  if (typeof json !== "object" || json === null) return [];
  return Object.keys(json).flatMap((key) => [{ parent: json, key }, ...listJsonFields(json[key])]);
}

const JSON_VALUES = [
  [null, true, false, [], {}],
  [-1, 0, 0.5, 1, 2, 64, 257, 4096, 2 ** 53 - 1, 1e308],
  ["", " ", "other", "../other", "tiles/other.png", "\ud800", "x".repeat(200)],
].flat();

const JSON_EDITS = {
  replaceValue({ parent, key }, valueIndex) {
    parent[key] = pickItem(JSON_VALUES, valueIndex);
  },
  /** A value of the same type from the same file, such as another layer's id, is often valid. */
  copyValue({ parent, key }, valueIndex, fields) {
    const values = fields.map((field) => field.parent[field.key]);
    const similarValues = values.filter((value) => typeof value === typeof parent[key]);
    parent[key] = structuredClone(pickItem(similarValues, valueIndex));
  },
  deleteValue({ parent, key }) {
    if (Array.isArray(parent)) parent.splice(Number(key), 1);
    else delete parent[key];
  },
  repeatValue({ parent, key }) {
    if (Array.isArray(parent)) parent.push(parent[key]);
    else parent[`${key}2`] = parent[key];
  },
};

/** An edit of one value in one JSON file, which stays well-formed. */
export const jsonEditArbitrary = fc
  .tuple(
    indexArbitrary,
    indexArbitrary,
    indexArbitrary,
    fc.constantFrom(...Object.keys(JSON_EDITS)),
  )
  .map(([fileIndex, fieldIndex, valueIndex, edit]) => (files) => {
    const jsonFiles = [...files].filter(([filePath]) => filePath.endsWith(".json"));
    const [path, bytes] = pickItem(jsonFiles, fileIndex);
    const document = { root: JSON.parse(new TextDecoder().decode(bytes)) };
    const fields = listJsonFields(document);
    JSON_EDITS[edit](pickItem(fields, fieldIndex), valueIndex, fields);
    files.set(path, new TextEncoder().encode(JSON.stringify(document.root ?? null)));
  });

function describeChanges(files, mutatedFiles) {
  return [...files.keys()]
    .filter((path) => files.get(path) !== mutatedFiles.get(path))
    .map((path) => `${path}: ${new TextDecoder().decode(mutatedFiles.get(path))}`)
    .join("\n");
}

/** Generates a copy of `files` after one to three mutations. */
export function createMutatedFilesArbitrary(files, mutationArbitrary) {
  return fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }).map((mutations) => {
    const mutatedFiles = new Map(files);
    for (const mutateFiles of mutations) mutateFiles(mutatedFiles);
    // A failure report shows only the changed files.
    mutatedFiles[fc.toStringMethod] = () => describeChanges(files, mutatedFiles);
    return mutatedFiles;
  });
}
