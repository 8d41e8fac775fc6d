/** The bearer token that the dev backend accepts on `/moderation`. */
export const DEV_MODERATOR_TOKEN = "dev-moderator-token";
