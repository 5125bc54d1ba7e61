import { useState } from 'react';
import type { ViewProps } from 'react-native';

interface TouchFreeze<Value> {
  value: Value;
  touchProps: Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;
}

/** Holds `value` while a finger is on the view that has `touchProps`, so that a row cannot move away during a tap. */
export function useTouchFreeze<Value extends object>(value: Value): TouchFreeze<Value> {
  const [frozenValue, setFrozenValue] = useState<Value>();
  const release = (): void => setFrozenValue(undefined);
  return {
    value: frozenValue ?? value,
    touchProps: { onTouchStart: () => setFrozenValue(value), onTouchEnd: release, onTouchCancel: release },
  };
}
