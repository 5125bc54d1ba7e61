import { useIsTextLarge } from '../../ui/font-scale';

/** An address has no line break opportunity, so large text would wrap it mid-word. This breaks it before the `@`. */
export function useWrappedEmail(email: string): string {
  return useIsTextLarge() ? email.replace('@', '\n@') : email;
}
