import { proofUploadFieldsSchema } from '@fleet/contract/uploads';
import type { ProofRequirement } from '@fleet/domain/proof';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDriverServices } from '../../driver/driver-hooks';
import type { ProofDraft } from '../../driver/proof-drafts';
import { saveOrShowError } from '../../driver/save-or-show-error';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/text-field';
import { spacing } from '../../ui/tokens';
import { PhotoPicker } from './photo-picker';
import { ProofSection } from './proof-section';
import { SignaturePad } from './signature-pad';

const recipientNameSchema = proofUploadFieldsSchema.shape.recipientName.unwrap();

interface ProofFieldProps {
  draft: ProofDraft;
  requirement: ProofRequirement;
  isInvalid: boolean;
}

export function PhotoField({ draft, requirement, isInvalid }: ProofFieldProps): ReactElement {
  const addedBadge = draft.photos.length > 0 && <Badge tone="success" icon={Check} label="Added" />;
  return (
    <ProofSection kind="photo" requirement={requirement} hasError={isInvalid} trailing={addedBadge}>
      <PhotoPicker draft={draft} isInvalid={isInvalid} />
    </ProofSection>
  );
}

export function RecipientField({ draft }: { draft: ProofDraft }): ReactElement {
  const { proofDrafts } = useDriverServices();
  return (
    <TextField
      label="Received by"
      placeholder="Recipient's name"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={recipientNameSchema.maxLength ?? undefined}
      value={draft.recipientName}
      onChangeText={(recipientName) => saveOrShowError(() => proofDrafts.updateDraft(draft.trip, { recipientName }))}
      style={styles.recipient}
    />
  );
}

export function SignatureField({ draft, requirement, isInvalid }: ProofFieldProps): ReactElement {
  const { proofDrafts, tripActions } = useDriverServices();
  const clearButton = draft.signature && (
    <Button
      variant="link"
      size="small"
      label="Clear"
      accessibilityLabel="Clear signature"
      onPress={() => saveOrShowError(() => proofDrafts.updateDraft(draft.trip, { signature: null }))}
      style={styles.clear}
    />
  );
  return (
    <ProofSection kind="signature" requirement={requirement} hasError={isInvalid} trailing={clearButton}>
      <SignaturePad
        drawing={draft.signature?.drawing}
        isInvalid={isInvalid}
        onChange={(drawing) => saveOrShowError(() => tripActions.setSignature(draft.trip, drawing))}
      />
    </ProofSection>
  );
}

const styles = StyleSheet.create({
  recipient: { marginTop: spacing.sm },
  clear: { justifyContent: 'flex-end' },
});
