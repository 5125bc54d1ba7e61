import type { ProofKind } from '@fleet/domain/proof';
import Camera from 'lucide-react-native/icons/camera';
import Signature from 'lucide-react-native/icons/signature';
import type { IconComponent } from '../../ui/icon';

export const PROOF_KIND_LABELS: Record<ProofKind, string> = { photo: 'Photo', signature: 'Signature' };
export const PROOF_KIND_ICONS: Record<ProofKind, IconComponent> = { photo: Camera, signature: Signature };
