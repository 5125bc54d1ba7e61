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
  children: ReactNode;
}

function useHeroHeight(isSignIn: boolean): number | undefined {
  const layoutSize = useLayoutSize();
  const { height } = useWindowDimensions();
  if (layoutSize === 'medium') return height * 0.28;
  if (layoutSize === 'compact' && isSignIn) return height < SHORT_WINDOW_HEIGHT ? 156 : 220;
  return undefined;
}

export function AuthPage({ title, subtitle, isSignIn = false, children }: AuthPageProps): ReactElement {
  const router = useRouter();
  const insets = useContentInsets();
  const isCompact = useLayoutSize() === 'compact';
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const heroHeight = useHeroHeight(isSignIn);

  return (
    <FormScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
      {heroHeight !== undefined && <AuthHero style={{ height: heroHeight }} />}
      <Column gap={isShort ? 'md' : 'lg'} justify={isCompact ? 'flex-start' : 'center'} style={styles.form}>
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
  form: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 436, paddingHorizontal: spacing.sm },
  header: { paddingBottom: spacing.xs },
  title: { flex: 1 },
});
