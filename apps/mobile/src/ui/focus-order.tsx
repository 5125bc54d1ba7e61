import { createContext, use, useEffect, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Keyboard } from 'react-native';

type InputRef = RefObject<{ focus: () => void } | null>;

const FocusOrderContext = createContext<Set<InputRef> | undefined>(undefined);

/** Chains the return keys of the text fields inside it, in mount order. */
export function FocusOrder({ children }: { children: ReactNode }): ReactElement {
  const [inputRefs] = useState(() => new Set<InputRef>());
  return <FocusOrderContext value={inputRefs}>{children}</FocusOrderContext>;
}

/** Returns a function that focuses the input after `inputRef`, or closes the keyboard after the last one. */
export function useFocusNext(inputRef: InputRef, isEnabled: boolean): () => void {
  const inputRefs = use(FocusOrderContext);

  useEffect(() => {
    if (!isEnabled) return undefined;
    inputRefs?.add(inputRef);
    return () => void inputRefs?.delete(inputRef);
  }, [inputRefs, inputRef, isEnabled]);

  return () => {
    const orderedRefs = [...(inputRefs ?? [])];
    const nextInput = orderedRefs[orderedRefs.indexOf(inputRef) + 1]?.current;
    if (nextInput) nextInput.focus();
    else Keyboard.dismiss();
  };
}
