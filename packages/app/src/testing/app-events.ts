import { AppState } from "react-native";

/** Calls each `eventType` listener that was added since the mock of AppState was last cleared. */
export function emitAppEvent(eventType, payload?) {
  const calls = AppState.addEventListener.mock.calls.filter(([type]) => type === eventType);
  for (const [, listener] of calls) listener(payload);
}
