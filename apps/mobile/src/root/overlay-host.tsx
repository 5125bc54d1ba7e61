import { usePathname } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';
import { ConfirmHost } from '../ui/confirm';
import { useContentInsets } from '../ui/insets';
import { useLayoutSize } from '../ui/layout-size';
import { useTheme } from '../ui/theme';
import { fontFamilies, radii, shadows, sizes, typography } from '../ui/tokens';

const MAX_TOAST_WIDTH = 460;
/** The height that the status filters or a trip's figures take at the top of the Dashboard's map. */
const MAP_OVERLAY_CLEARANCE = 92;

/** On the wide Dashboard, toasts are centred on the map, below its top overlay. */
function useToastAreaStyle(): ViewStyle | undefined {
  const insets = useContentInsets();
  const isOnDashboard = usePathname().startsWith('/dashboard');
  if (useLayoutSize() !== 'expanded' || !isOnDashboard) return undefined;
  return { top: insets.top + MAP_OVERLAY_CLEARANCE, left: sizes.rail, right: sizes.panel, width: 'auto' };
}

/** Renders `children` with the app-wide overlays above them. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const { isDark, colors } = useTheme();
  const toastAreaStyle = useToastAreaStyle();

  return (
    <>
      {children}
      <ConfirmHost />
      <Toaster
        theme={isDark ? 'dark' : 'light'}
        position="top-center"
        positionerStyle={toastAreaStyle}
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
