import { generateKeyPairSync } from "node:crypto";

import { expect, it } from "vitest";

import { parseConfig } from "./config";
import { APPLE_ENVIRONMENT } from "./testing/app-store";
import { SERVER_ENVIRONMENT } from "./testing/environment";

const environment = { ...SERVER_ENVIRONMENT, ...APPLE_ENVIRONMENT };

it.each(Object.keys(SERVER_ENVIRONMENT))("has no default for %s", (name) => {
  expect(() => parseConfig({ ...environment, [name]: undefined })).toThrow(`${name}: is required`);
});

it("requires the credentials of at least one store", () => {
  expect(() => parseConfig(SERVER_ENVIRONMENT)).toThrow(
    "APPLE_PRIVATE_KEY or GOOGLE_SERVICE_ACCOUNT_JSON",
  );
});

it.each([
  ["APPLE_ENVIRONMENTS", "Xcode"],
  ["APPLE_ENVIRONMENTS", "Production,LocalTesting"],
  ["APPLE_PRIVATE_KEY", "not a key"],
  ["APPLE_PRIVATE_KEY", ""],
  ["APPLE_ROOT_CERTIFICATES", "AAAA"],
  ["GOOGLE_SERVICE_ACCOUNT_JSON", "{}"],
  ["HMAC_SECRET", "short"],
  ["IMAGE_MODEL_URL", "localhost:8000"],
  ["IMAGE_LONG_SIDE_PX", "1000"],
  ["MODERATOR_TOKEN_HASHES", "a-plain-token"],
  ["PORT", "http"],
])("refuses %s=%j", (name, value) => {
  expect(() => parseConfig({ ...environment, [name]: value })).toThrow(
    new RegExp(`^  ${name}`, "m"),
  );
});

it("refuses a private key of the wrong algorithm", () => {
  const key = generateKeyPairSync("ed25519").privateKey.export({ type: "pkcs8", format: "pem" });

  expect(() => parseConfig({ ...environment, APPLE_PRIVATE_KEY: key })).toThrow(
    "APPLE_PRIVATE_KEY: must be an EC",
  );
});

it("does not quote a malformed secret", () => {
  expect(() => parseConfig({ ...environment, GOOGLE_SERVICE_ACCOUNT_JSON: "secret" })).toThrow(
    /^Invalid environment variables:\n {2}GOOGLE_SERVICE_ACCOUNT_JSON: must be JSON$/,
  );
});

it.each(["", "/", "/v1", "/v1/"])("accepts a model address that ends in %j", (suffix) => {
  const config = parseConfig({ ...environment, IMAGE_MODEL_URL: `http://models.test${suffix}` });

  expect(config.IMAGE_MODEL_URL).toBe("http://models.test");
});
