import { createHmac } from "node:crypto";

/** Lets the database recognize an identifier without storing it. */
export function computeHmac(secret: string, identifier: string): string {
  return createHmac("sha256", secret).update(identifier).digest("hex");
}
