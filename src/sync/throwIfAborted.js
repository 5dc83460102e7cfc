/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal) {
  if (signal.aborted) throw new Error('The operation was aborted');
}
