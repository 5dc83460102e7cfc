import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * State that returns to `initialValue` when the user leaves the screen. It keeps a row in view
 * after the tick that would remove it. `initialValue` must keep its identity between renders.
 */
export function useVisitState(initialValue) {
  const [value, setValue] = useState(initialValue);
  useFocusEffect(useCallback(() => () => setValue(initialValue), [initialValue]));
  return [value, setValue];
}
