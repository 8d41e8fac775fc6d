import { createHash } from "node:crypto";

import { ApiError } from "@filbert/protocol/errors";
import type { Request, RequestHandler } from "express";

import { idSchema } from "./validation";

function getBearerToken(request: Request): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.get("Authorization") ?? "")?.[1];
}

export function getUserId(request: Request): string {
  const userId = idSchema.safeParse(getBearerToken(request));
  if (!userId.success) throw new ApiError("unauthorized", "the bearer token must be a UUID");
  return userId.data;
}

export function hashModeratorToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

/** Compares hashes, so the comparison's timing reveals nothing about a token. */
export function createModeratorGuard(tokenHashes: readonly string[]): RequestHandler {
  return (request, _response, next) => {
    const token = getBearerToken(request);
    if (!token || !tokenHashes.includes(hashModeratorToken(token))) {
      throw new ApiError("unauthorized", "the bearer token is not a moderator token");
    }
    next();
  };
}
