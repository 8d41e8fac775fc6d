import type { CanvasTool, ToolContext, ToolId } from "../canvas-tool";
import { createBrushTool } from "./brush-tool";
import { addEyedropperOnHold, createEyedropperTool } from "./eyedropper-tool";
import { createSymmetryTool } from "./symmetry-tool";

export function createTool(toolId: ToolId, context: ToolContext): CanvasTool {
  switch (toolId) {
    case "eyedropper":
      return createEyedropperTool(context);
    case "symmetry":
      return createSymmetryTool(context, createTool("paint", context));
    default:
      return addEyedropperOnHold(context, createBrushTool(context));
  }
}
