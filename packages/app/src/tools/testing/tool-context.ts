import "../../i18n/i18next";
import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { createTestEditor } from "@filbert/engine/testing/test-editor";
import { vi } from "vitest";

vi.stubGlobal("requestAnimationFrame", setTimeout);
vi.stubGlobal("cancelAnimationFrame", clearTimeout);

/** Returns a ToolContext on an empty 128×128 artwork. */
export async function createToolContext() {
  const editor = await createTestEditor(await loadGraphics(), { width: 128, height: 128 });
  return { editor, selectTool: vi.fn(), exitTool: vi.fn() };
}
