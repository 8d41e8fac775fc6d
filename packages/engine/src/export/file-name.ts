/** At 4 UTF-8 bytes a code point, this leaves room for an extension within 255 bytes. */
const MAX_BASE_NAME_CODE_POINTS = 60;

// Reserved by a file system or by java.net.URI, which parses file URIs on Android; control
// characters; unpaired surrogates; and bidirectional overrides, which disguise an extension.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|%#[\]{}^`\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

interface FileNameParts {
  readonly title: string;
  /** Used when no character of `title` is valid in a file name. */
  readonly fallbackTitle: string;
  readonly extension: string;
}

/** Returns a file name that is valid on phones and on the computers that a file is sent to. */
export function createFileName({ title, fallbackTitle, extension }: FileNameParts): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS, " ").replace(/\s+/g, " ");
  const baseName = Array.from(safeTitle)
    .slice(0, MAX_BASE_NAME_CODE_POINTS)
    .join("")
    .replace(/^[. ]+|[. ]+$/g, "")
    .replace(WINDOWS_DEVICE_NAME, "$1_");
  return `${baseName || fallbackTitle}.${extension}`;
}
