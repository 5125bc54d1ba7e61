import type { PropsWithChildren, ReactElement } from 'react';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';
import { ConfirmHost } from '../ui/confirm';
import { useTheme } from '../ui/theme';
import { fontFamilies, radii, shadows, typography } from '../ui/tokens';

const MAX_TOAST_WIDTH = 460;

/** Renders `children` with the app-wide overlays above them. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const { isDark, colors } = useTheme();

  return (
    <>
      {children}
      <ConfirmHost />
      <Toaster
        theme={isDark ? 'dark' : 'light'}
        position="top-center"
        animation={{ enter: FadeInUp, exit: FadeOutUp }}
        toastOptions={{
          toastContainerStyle: { width: '100%', maxWidth: MAX_TOAST_WIDTH, alignSelf: 'center' },
          style: {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            borderWidth: 1,
            borderRadius: radii.card,
            boxShadow: shadows.floating,
          },
          titleStyle: {
            ...typography.body,
            fontFamily: fontFamilies.semibold,
            fontWeight: 'normal',
            color: colors.text,
          },
          descriptionStyle: { ...typography.secondary, color: colors.textMuted },
          actionButtonTextStyle: { ...typography.secondary, fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
        }}
      />
    </>
  );
}
