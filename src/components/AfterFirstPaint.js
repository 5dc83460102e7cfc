import { useDeferredValue } from 'react';

/** Renders `children` in a second pass, for content that starts below the viewport. */
export function AfterFirstPaint({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
