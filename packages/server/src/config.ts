import { createPrivateKey, X509Certificate } from "node:crypto";

import { Environment } from "@apple/app-store-server-library";
import { z } from "zod";

const APPLICATION_ID = "app.filbert.studio";

export class ConfigError extends Error {
  override name = "ConfigError";
}

/** Reports `message` when `parseValue` throws, because a parser's own message can quote a secret. */
function createParsedSchema<Value>(parseValue: (text: string) => Value, message: string) {
  return z.string().transform((text, context) => {
    try {
      return parseValue(text);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

function createPrivateKeySchema(keyType: "ec" | "rsa") {
  const message = `must be an ${keyType.toUpperCase()} private key in PEM format`;
  return createParsedSchema(createPrivateKey, message).refine(
    (key) => key.asymmetricKeyType === keyType,
    message,
  );
}

const listSchema = z.string().transform((text) => text.split(",").map((item) => item.trim()));
const countSchema = z.coerce.number().int().positive();
const urlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ""));
const modelUrlSchema = urlSchema.transform((url) => url.replace(/\/v1$/, ""));
const certificateSchema = createParsedSchema(
  (base64) => new X509Certificate(Buffer.from(base64, "base64")).raw,
  "must be a base64-encoded certificate",
);

const serverSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
  HMAC_SECRET: z.string().min(32),
  MODERATOR_TOKEN_HASHES: listSchema.pipe(z.array(z.hash("sha256").toLowerCase())),
  IMAGE_MODEL_URL: modelUrlSchema,
  IMAGE_MODEL_NAME: z.string().optional(),
  IMAGE_MODEL_API_KEY: z.string().optional(),
  IMAGE_LONG_SIDE_PX: z.coerce.number().min(256).max(2048).multipleOf(16).default(1024),
  MODERATION_MODEL_URL: modelUrlSchema,
  MODERATION_MODEL_NAME: z.string().optional(),
  MODERATION_MODEL_API_KEY: z.string().optional(),
  WORKER_COUNT: countSchema.default(4),
  ADDRESS_READS_PER_MINUTE: countSchema.default(1200),
  ADDRESS_WRITES_PER_MINUTE: countSchema.default(120),
  ADDRESS_REPORTS_PER_HOUR: countSchema.default(30),
  SUBSCRIPTION_JOBS_PER_HOUR: countSchema.default(120),
});

const appleSchema = z.object({
  APPLE_BUNDLE_ID: z.string().default(APPLICATION_ID),
  APPLE_APP_ID: countSchema,
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: createPrivateKeySchema("ec"),
  APPLE_ROOT_CERTIFICATES: listSchema.pipe(z.array(certificateSchema)),
  // Apple's library verifies no signature in its Xcode and LocalTesting environments.
  APPLE_ENVIRONMENTS: listSchema
    .pipe(z.array(z.enum([Environment.PRODUCTION, Environment.SANDBOX])))
    .default([Environment.PRODUCTION]),
  APPLE_PRODUCTION_API_URL: urlSchema.default("https://api.storekit.apple.com"),
  APPLE_SANDBOX_API_URL: urlSchema.default("https://api.storekit-sandbox.apple.com"),
});
export type AppleConfig = z.infer<typeof appleSchema>;

const googleSchema = z.object({
  GOOGLE_PACKAGE_NAME: z.string().default(APPLICATION_ID),
  GOOGLE_SERVICE_ACCOUNT_JSON: createParsedSchema<unknown>(JSON.parse, "must be JSON").pipe(
    z.object({
      client_email: z.string(),
      private_key: createPrivateKeySchema("rsa"),
      token_uri: urlSchema,
    }),
  ),
  GOOGLE_PLAY_API_URL: urlSchema.default("https://androidpublisher.googleapis.com"),
});
export type GoogleConfig = z.infer<typeof googleSchema>;

export interface Config extends z.infer<typeof serverSchema> {
  readonly apple?: AppleConfig;
  readonly google?: GoogleConfig;
}

function parseSettings<Settings>(schema: z.ZodType<Settings>, variables: object): Settings {
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? "is required" : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join(".")}: ${message}`);
  throw new ConfigError(`Invalid environment variables:\n${lines.join("\n")}`);
}

/** A store is disabled when none of its variables is set. A partial configuration is an error. */
function parseStoreSettings<Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
  variables: object,
) {
  const isEnabled = Object.keys(schema.shape).some((name) => name in variables);
  return isEnabled ? parseSettings(schema, variables) : undefined;
}

/** An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const config = {
    ...parseSettings(serverSchema, variables),
    apple: parseStoreSettings(appleSchema, variables),
    google: parseStoreSettings(googleSchema, variables),
  };
  if (!config.apple && !config.google) {
    throw new ConfigError("APPLE_PRIVATE_KEY or GOOGLE_SERVICE_ACCOUNT_JSON is required");
  }
  return config;
}
