import { selectShape } from "../selection-commands";

export async function selectTestShape(editor, shape, mode = "replace") {
  const { revision, selection: current } = editor.store.getState();
  editor.setSelection(await selectShape(editor.tileCache, revision, { current, mode, shape }));
  return editor.store.getState().selection;
}

export function selectRect(editor, { x, y, width, height }, mode) {
  const points = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
  return selectTestShape(editor, { kind: "polygon", points }, mode);
}
