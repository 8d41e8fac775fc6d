/** The required settings, for tests that parse a configuration and connect to none of these. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: "postgres://database.test/filbert",
  HMAC_SECRET: "s".repeat(32),
  MODERATOR_TOKEN_HASHES: "a".repeat(64),
  IMAGE_MODEL_URL: "http://models.test",
  MODERATION_MODEL_URL: "http://models.test",
};
