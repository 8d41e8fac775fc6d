module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === "production" && !apiUrl?.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received ${apiUrl}`);
  }
  return config;
};
