import { request } from "@playwright/test";

/** Requests the bundle once, so that Metro's first build does not count toward a test's timeout. */
export default async function buildBundle(config) {
  const context = await request.newContext({ baseURL: config.projects[0].use.baseURL, timeout: 0 });
  const html = await (await context.get("/")).text();
  const [, bundlePath] = html.match(/src="([^"]+\.bundle[^"]*)"/)!;
  const response = await context.get(bundlePath);
  if (!response.ok()) throw new Error(`${bundlePath} failed to build: ${await response.text()}`);
  await context.dispose();
}
