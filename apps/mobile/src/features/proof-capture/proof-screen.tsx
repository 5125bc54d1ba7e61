import type { Trip } from '@fleet/contract/trips';
import { Redirect, router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScrollViewHandle } from '../../platform/components';
import { Button } from '../../ui/button';
import { FooterBar } from '../../ui/footer-bar';
import { FormScrollView } from '../../ui/form-scroll-view';
import { useContentInsets } from '../../ui/insets';
import { PanelHeader } from '../../ui/panel-header';
import { Screen } from '../../ui/screen';
import { Column } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { useIsPhoneLandscape } from '../driver-shell/use-is-phone-landscape';
import { useScrollOverflow } from '../driver-shell/use-scroll-overflow';
import { useTripUntilEnded } from '../driver-trip/use-trip-until-ended';
import { PhotoField, RecipientField, SignatureField } from './proof-fields';
import { useProofForm } from './use-proof-form';

export function ProofScreen(): ReactElement {
  const trip = useTripUntilEnded();
  if (trip && trip.state !== 'at_dropoff') return <Redirect href="/driver/trip" />;
  return <Screen background="surface">{trip && <ProofForm trip={trip} />}</Screen>;
}

/** On a phone in landscape, the fields are in two columns and the submit button is in the header. */
function ProofForm({ trip }: { trip: Trip }): ReactElement {
  const insets = useContentInsets();
  const isLandscape = useIsPhoneLandscape();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const [scrollView, setScrollView] = useState<ScrollViewHandle | null>(null);
  const { draft, invalidKinds, isSubmitting, submitDelivery } = useProofForm(trip, (missingKinds) => {
    if (isLandscape || missingKinds.includes('photo')) scrollView?.scrollTo({ y: 0 });
    else scrollView?.scrollToEnd();
  });
  const paddingBottom = (isLandscape ? insets.bottom : 0) + (isOverflowing ? spacing.lg : 0);
  const submitProps = { icon: Check, label: 'Delivered', isLoading: isSubmitting, onPress: submitDelivery };

  return (
    <>
      <PanelHeader
        title="Proof of delivery"
        subtitle={trip.dropoffAddress}
        onBack={() => router.back()}
        trailing={isLandscape && <Button {...submitProps} style={styles.headerButton} />}
        style={styles.header}
      />
      <FormScrollView ref={setScrollView} contentContainerStyle={{ paddingBottom }} {...scrollViewProps}>
        <Column gap="sm" style={isLandscape && styles.twoColumns}>
          <Column gap="sm" style={isLandscape && styles.column}>
            <PhotoField draft={draft} requirement={trip.proofRequired} isInvalid={invalidKinds.includes('photo')} />
            <RecipientField draft={draft} />
          </Column>
          <Column style={isLandscape && styles.column}>
            <SignatureField
              draft={draft}
              requirement={trip.proofRequired}
              isInvalid={invalidKinds.includes('signature')}
            />
          </Column>
        </Column>
      </FormScrollView>
      {!isLandscape && (
        <FooterBar hasDivider={isOverflowing}>
          <Button {...submitProps} size="large" style={styles.footerButton} />
        </FooterBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  twoColumns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
  headerButton: { minWidth: 180 },
  footerButton: { flex: 1 },
});
