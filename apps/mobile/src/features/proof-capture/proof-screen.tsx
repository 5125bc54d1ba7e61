import type { Trip } from '@fleet/contract/trips';
import { proofUploadFieldsSchema } from '@fleet/contract/uploads';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useDriverServices } from '../../driver/driver-hooks';
import { listMissingKinds, selectDraft, type ProofDraft } from '../../driver/proof-drafts';
import { saveOrShowError } from '../../driver/save-or-show-error';
import type { ScrollViewHandle } from '../../platform/components';
import { usePlatform } from '../../platform/platform-context';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { FooterBar } from '../../ui/footer-bar';
import { FormScrollView } from '../../ui/form-scroll-view';
import { PanelHeader } from '../../ui/panel-header';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { showSuccessToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { useTripUntilEnded } from '../driver-trip/use-trip-until-ended';
import { PhotoPicker } from './photo-picker';
import { ProofSection } from './proof-section';
import { SignaturePad } from './signature-pad';

const recipientNameSchema = proofUploadFieldsSchema.shape.recipientName.unwrap();

export function ProofScreen(): ReactElement {
  const trip = useTripUntilEnded();
  if (trip && trip.state !== 'at_dropoff') return <Redirect href="/driver/trip" />;
  return <Screen background="surface">{trip && <ProofForm trip={trip} />}</Screen>;
}

function ProofForm({ trip }: { trip: Trip }): ReactElement {
  const { haptics, connectivity } = usePlatform();
  const { proofDrafts, tripActions } = useDriverServices();
  const drafts = useStore(proofDrafts.store, (state) => state.drafts);
  // The stored draft is deleted at delivery, while the screen is still visible during its transition.
  const [submittedDraft, setSubmittedDraft] = useState<ProofDraft>();
  const draft = submittedDraft ?? selectDraft(drafts, trip);
  const [isValidated, setIsValidated] = useState(false);
  const [scrollView, setScrollView] = useState<ScrollViewHandle | null>(null);
  const missingKinds = listMissingKinds(draft, trip.proofRequired);
  const hasPhotoError = isValidated && missingKinds.includes('photo');
  const hasSignatureError = isValidated && missingKinds.includes('signature');

  const delivery = useMutation({
    mutationFn: () => tripActions.endTrip(trip, 'delivered'),
    onError: () => setSubmittedDraft(undefined),
    onSuccess: () => {
      haptics.play('success');
      // Offline, Home shows that the delivery is waiting to upload.
      if (connectivity.isOnline()) showSuccessToast(`${trip.ref} delivered`);
    },
  });

  function showMissingProof(): void {
    haptics.play('error');
    if (missingKinds.includes('photo')) scrollView?.scrollTo({ y: 0 });
    else scrollView?.scrollToEnd();
  }

  function submitDelivery(): void {
    setIsValidated(missingKinds.length > 0);
    if (missingKinds.length > 0) return showMissingProof();
    setSubmittedDraft(draft);
    delivery.mutate();
  }

  function updateDraft(changes: Partial<ProofDraft>): void {
    saveOrShowError(() => proofDrafts.updateDraft(trip, changes));
  }

  const clearButton = (
    <Button
      variant="link"
      size="small"
      label="Clear"
      accessibilityLabel="Clear signature"
      onPress={() => updateDraft({ signature: null })}
      style={styles.clear}
    />
  );

  return (
    <>
      <PanelHeader
        title="Proof of delivery"
        subtitle={trip.dropoffAddress}
        onBack={() => router.back()}
        style={styles.header}
      />
      <FormScrollView ref={setScrollView} contentContainerStyle={styles.content}>
        <ProofSection
          kind="photo"
          requirement={trip.proofRequired}
          hasError={hasPhotoError}
          trailing={draft.photos.length > 0 && <Badge tone="success" icon={Check} label="Added" />}
        >
          <PhotoPicker draft={draft} isInvalid={hasPhotoError} />
        </ProofSection>
        <TextField
          label="Received by"
          placeholder="Recipient's name"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={recipientNameSchema.maxLength ?? undefined}
          value={draft.recipientName}
          onChangeText={(recipientName) => updateDraft({ recipientName })}
          style={styles.recipient}
        />
        <ProofSection
          kind="signature"
          requirement={trip.proofRequired}
          hasError={hasSignatureError}
          trailing={draft.signature && clearButton}
        >
          <SignaturePad
            drawing={draft.signature?.drawing}
            isInvalid={hasSignatureError}
            onChange={(drawing) => saveOrShowError(() => tripActions.setSignature(trip, drawing))}
          />
        </ProofSection>
      </FormScrollView>
      <FooterBar hasDivider={false}>
        <Button
          size="large"
          icon={Check}
          label="Delivered"
          isLoading={delivery.isPending}
          onPress={submitDelivery}
          style={styles.button}
        />
      </FooterBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  content: { gap: spacing.sm, paddingBottom: 0 },
  recipient: { marginTop: spacing.sm },
  clear: { justifyContent: 'flex-end' },
  button: { flex: 1 },
});
