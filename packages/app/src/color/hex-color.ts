import { z } from "zod";

/** The stored form of a color: lowercase `#rrggbb`. */
export const hexColorSchema = z.string().regex(/^#[\da-f]{6}$/);

/** Returns the stored form of 3 or 6 hex digits with an optional `#`, or null for other text. */
export function parseHexColor(text: string): string | null {
  // NFKC maps the full-width characters of East Asian keyboards to ASCII.
  const digits = /^#?\s*([\da-f]{3}|[\da-f]{6})$/.exec(
    text.normalize("NFKC").trim().toLowerCase(),
  )?.[1];
  if (digits === undefined) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`;
}
