import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { hasErrorCode } from '../../api/api-error';
import { getErrorMessage } from '../../api/error-messages';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { useIsTextLarge } from '../../ui/font-scale';
import { FormScrollView } from '../../ui/form-scroll-view';
import { useContentInsets } from '../../ui/insets';
import { useIsWindowShort, useLayoutSize } from '../../ui/layout-size';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { AuthHero } from './auth-hero';

const SMALL_PHONE_MAX_HEIGHT = 700;

interface AuthPageProps {
  title: string;
  subtitle: string;
  /** The `error` of `useFormRequest`. */
  error?: unknown;
  onBack?: () => void;
  children: ReactNode;
}

export function returnToSignIn(): void {
  router.dismissTo('/sign-in');
}

export function AuthPage({ title, subtitle, error, onBack, children }: AuthPageProps): ReactElement {
  const insets = useContentInsets();
  const layoutSize = useLayoutSize();
  const isSmallPhone = useWindowDimensions().height < SMALL_PHONE_MAX_HEIGHT;
  const isWindowShort = useIsWindowShort();
  const isHeightLimited = useIsTextLarge() || isSmallPhone;
  const isFirstPage = onBack === undefined;
  // `AuthLayout` renders the hero of the expanded layout.
  const hasHero = layoutSize !== 'expanded' && !isWindowShort && (isFirstPage || !isHeightLimited);

  return (
    <FormScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}>
      {hasHero && <AuthHero isCompact={layoutSize === 'compact'} style={styles.hero} />}
      <Column gap={isSmallPhone ? 'md' : 'lg'} style={[styles.form, styles[layoutSize]]}>
        <Column gap={onBack ? 'md' : 'xs'}>
          <Row gap="md">
            {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
          </Row>
          <Text color="textMuted">{subtitle}</Text>
        </Column>
        {error !== undefined && <ErrorBanner error={error} />}
        {children}
      </Column>
    </FormScrollView>
  );
}

function ErrorBanner({ error }: { error: unknown }): ReactElement {
  if (hasErrorCode(error, 'network_error')) {
    return (
      <Banner tone="danger" icon={WifiOff} title="Can't reach sign-in" message="Check your connection and try again." />
    );
  }
  return <Banner tone="danger" title={getErrorMessage(error)} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  // The illustration takes the height that the form leaves.
  hero: { flexGrow: 1 },
  form: { alignSelf: 'center', width: '100%', maxWidth: 420 },
  compact: { paddingTop: spacing.sm },
  medium: { paddingVertical: spacing.xxxl },
  expanded: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  title: { flex: 1 },
});
