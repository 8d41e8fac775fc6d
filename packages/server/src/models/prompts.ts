import type { AssistMode, StylePresetId } from "@filbert/protocol/assist";

const STYLE_DESCRIPTIONS: Record<StylePresetId, string> = {
  watercolor: "a watercolor painting with translucent washes and soft edges on textured paper",
  "oil-painting": "an oil painting with thick, visible brushstrokes and rich color",
  gouache: "a gouache painting with opaque, matte shapes and dry-brush edges",
  "ink-wash": "a monochrome ink wash painting with expressive brush lines and soft gray tones",
  charcoal: "a charcoal drawing with deep blacks and smudged shading on rough paper",
  anime: "an anime illustration with clean line art and cel shading",
  comic: "a comic book panel with bold ink outlines, flat colors and halftone shading",
  woodblock: "a woodblock print with carved outlines and a few flat, muted colors",
};

const KEEP_COMPOSITION = "Keep the composition and the position of every shape. Add no text.";

/**
 * Every control sequence is delimited by brackets: Llama's `<|eot|>`, Llama Guard's
 * `<END CONVERSATION>`, Mistral's `[INST]` and stable-diffusion.cpp's `<sd_cpp_extra_args>`.
 * The class includes the characters that NFKC normalization turns into these brackets.
 */
const BRACKETS = /[<>[\]＜＞﹤﹥［］﹇﹈]/g;

interface PromptInput {
  readonly mode: AssistMode;
  readonly prompt?: string;
  readonly preset?: StylePresetId | null;
}

/** The text that both models receive, so that what is moderated is exactly what is generated. */
export function buildModelPrompt({ mode, prompt = "", preset }: PromptInput): string {
  if (preset) return `Render this sketch as ${STYLE_DESCRIPTIONS[preset]}. ${KEEP_COMPOSITION}`;
  const text = prompt.replace(BRACKETS, " ").replace(/\s+/g, " ").trim();
  return mode === "colorize"
    ? `Color this line art, staying inside its lines. ${KEEP_COMPOSITION} ${text}`.trim()
    : `A clear, well-lit reference image for an artist: ${text}`;
}
