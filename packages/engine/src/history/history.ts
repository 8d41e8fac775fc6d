const MAX_UNDO_DEPTH = 50;

/** In both stacks, the last entry is the one adjacent to `current`. */
export interface History<Entry> {
  readonly undoStack: readonly Entry[];
  readonly current: Entry;
  readonly redoStack: readonly Entry[];
}

export function createHistory<Entry>(current: Entry): History<Entry> {
  return { undoStack: [], current, redoStack: [] };
}

export function pushEntry<Entry>(history: History<Entry>, entry: Entry): History<Entry> {
  const undoStack = [...history.undoStack, history.current].slice(-MAX_UNDO_DEPTH);
  return { undoStack, current: entry, redoStack: [] };
}

/** Returns `history` itself when there is nothing to undo. */
export function undoEntry<Entry>(history: History<Entry>): History<Entry> {
  const current = history.undoStack.at(-1);
  if (current === undefined) return history;
  const redoStack = [...history.redoStack, history.current];
  return { undoStack: history.undoStack.slice(0, -1), current, redoStack };
}

/** Returns `history` itself when there is nothing to redo. */
export function redoEntry<Entry>(history: History<Entry>): History<Entry> {
  const current = history.redoStack.at(-1);
  if (current === undefined) return history;
  const undoStack = [...history.undoStack, history.current];
  return { undoStack, current, redoStack: history.redoStack.slice(0, -1) };
}

/** Returns the undo steps, then the redo steps, and the current entry last. */
export function listEntries<Entry>({ undoStack, current, redoStack }: History<Entry>): Entry[] {
  return [...undoStack, ...redoStack, current];
}

export function mapHistory<Entry, Result>(
  history: History<Entry>,
  mapEntry: (entry: Entry) => Result,
): History<Result> {
  return {
    undoStack: history.undoStack.map(mapEntry),
    current: mapEntry(history.current),
    redoStack: history.redoStack.map(mapEntry),
  };
}

/** Removes the steps that lead from an entry to the same entry. */
export function removeRepeatedEntries<Entry>(history: History<Entry>): History<Entry> {
  function filterStack(stack: readonly Entry[]): Entry[] {
    return stack.filter((entry, index) => entry !== (stack[index + 1] ?? history.current));
  }

  const { undoStack, current, redoStack } = history;
  return { undoStack: filterStack(undoStack), current, redoStack: filterStack(redoStack) };
}
