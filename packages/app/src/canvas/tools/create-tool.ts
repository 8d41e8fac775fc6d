import { createCropTool } from "../../crop/crop-tool";
import { createGuideTool } from "../../guides/guide-tool";
import { createExtractTool } from "../../line-art/extract-tool";
import { createFlatsTool } from "../../line-art/flats-tool";
import { createAdjustTool } from "../../tools/adjust/adjust-tool";
import { createFillTool } from "../../tools/fill/fill-tool";
import { createLassoTool } from "../../tools/lasso/lasso-tool";
import { createTransformTool } from "../../tools/transform/transform-tool";
import type { CanvasTool, ToolContext, ToolId } from "../canvas-tool";
import { createBrushTool } from "./brush-tool";
import { addEyedropperOnHold, createEyedropperTool } from "./eyedropper-tool";
import { createSymmetryTool } from "./symmetry-tool";

export function createTool(toolId: ToolId, context: ToolContext): CanvasTool {
  switch (toolId) {
    case "paint":
    case "erase":
    case "smudge":
      return addEyedropperOnHold(context, createBrushTool(context));
    case "fill":
      return addEyedropperOnHold(context, createFillTool(context));
    case "lasso":
      return createLassoTool(context);
    case "transform":
      return createTransformTool(context);
    case "adjust":
      return createAdjustTool(context);
    case "crop":
      return createCropTool(context);
    case "extractLines":
      return createExtractTool(context);
    case "autoFlat":
      return createFlatsTool(context);
    case "eyedropper":
      return createEyedropperTool(context);
    case "symmetry":
      return createSymmetryTool(context, createTool("paint", context));
    case "guides":
      return createGuideTool(context, createTool("paint", context));
  }
}
