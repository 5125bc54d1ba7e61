import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { hasErrorCode } from '../../api/api-error';
import { getErrorMessage } from '../../api/error-messages';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { FormScrollView } from '../../ui/form-scroll-view';
import { useContentInsets } from '../../ui/insets';
import { useLayoutSize } from '../../ui/layout-size';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { AuthHero } from './auth-hero';

const SHORT_WINDOW_HEIGHT = 700;

interface AuthPageProps {
  title: string;
  subtitle: string;
  /** Sign-in has no back button, and shows the illustration on a phone too. */
  isSignIn?: boolean;
  /** Reduces the spacing, and omits the headline on a portrait tablet. */
  isLongForm?: boolean;
  children: ReactNode;
}

export function AuthPage({
  title,
  subtitle,
  isSignIn = false,
  isLongForm = false,
  children,
}: AuthPageProps): ReactElement {
  const router = useRouter();
  const insets = useContentInsets();
  const layoutSize = useLayoutSize();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  return (
    <FormScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
      {layoutSize === 'medium' && <AuthHero variant={isLongForm ? 'wide' : 'tall'} style={styles.hero} />}
      {layoutSize === 'compact' && isSignIn && <AuthHero variant="small" style={styles.hero} />}
      <Column gap={isShort || isLongForm ? 'md' : 'lg'} style={[styles.form, styles[layoutSize]]}>
        <Column gap="sm" style={styles.header}>
          <Row gap="md">
            {!isSignIn && <IconButton icon={ChevronLeft} label="Back" onPress={() => router.dismissTo('/sign-in')} />}
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
          </Row>
          <Text color="textMuted">{subtitle}</Text>
        </Column>
        {children}
      </Column>
    </FormScrollView>
  );
}

/** Renders nothing without an error. */
export function AuthErrorBanner({ error }: { error: unknown }): ReactElement | null {
  if (error === undefined) return null;
  if (hasErrorCode(error, 'network_error')) {
    return (
      <Banner tone="danger" icon={WifiOff} title="Can't reach sign-in" message="Check your connection and try again." />
    );
  }
  return <Banner tone="danger" title={getErrorMessage(error)} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.md, paddingHorizontal: spacing.md },
  // The illustration takes the height that the form leaves.
  hero: { flexGrow: 1, minHeight: 132 },
  form: { alignSelf: 'center', width: '100%', maxWidth: 436, paddingHorizontal: spacing.sm },
  compact: { paddingTop: spacing.xs },
  medium: { paddingVertical: spacing.xl },
  expanded: { flexGrow: 1, justifyContent: 'center' },
  header: { paddingBottom: spacing.xs },
  title: { flex: 1 },
});
