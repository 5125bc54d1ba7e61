import { getDistanceM, type Coordinates } from './geo.ts';

export const PROOF_FLAGS = ['far_from_dropoff', 'no_location', 'mocked_location', 'from_gallery'] as const;
export type ProofFlag = (typeof PROOF_FLAGS)[number];

const MAX_DROPOFF_DISTANCE_M = 200;
// A less accurate fix would pass the distance check from anywhere in the city.
const MAX_ACCURACY_M = 500;

export interface ProofCapture {
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  isLocationMocked: boolean;
  source: 'camera' | 'gallery' | null;
}

function findLocationFlag(proof: ProofCapture, dropoff: Coordinates): ProofFlag | undefined {
  const { lat, lng } = proof;
  if (proof.isLocationMocked) return 'mocked_location';
  if (lat === null || lng === null) return 'no_location';
  const accuracyM = proof.accuracyM ?? 0;
  if (getDistanceM({ lat, lng }, dropoff) - accuracyM > MAX_DROPOFF_DISTANCE_M) return 'far_from_dropoff';
  return accuracyM > MAX_ACCURACY_M ? 'no_location' : undefined;
}

export function listProofFlags(proof: ProofCapture, dropoff: Coordinates): ProofFlag[] {
  const sourceFlag = proof.source === 'gallery' ? 'from_gallery' : undefined;
  return ([findLocationFlag(proof, dropoff), sourceFlag] as const).filter((flag) => flag !== undefined);
}
