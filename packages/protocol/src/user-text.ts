import { z } from "zod";

const CONTROL_CHARACTERS_EXCEPT_WHITESPACE = /[^\P{Cc}\n\t]/gu;

/**
 * Text that an artist typed. Control characters are removed before the length check, because
 * multipart encoding adds a CR to each line break and PostgreSQL cannot store NUL.
 */
export function createUserTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replace(CONTROL_CHARACTERS_EXCEPT_WHITESPACE, ""))
    .trim()
    .max(maxLength);
}
