import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { confirmDiscard } from './confirm';

/** Asks before navigation removes a screen with unsaved changes. Call the result before navigating after a save. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const [isReleased, setIsReleased] = useState(false);

  const disablePrevention = usePreventRemove(isDirty && !isReleased, ({ repeat }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (!isConfirmed) return;
      setIsReleased(true);
      repeat();
    });
  });

  return function releaseGuard() {
    setIsReleased(true);
    disablePrevention();
  };
}
