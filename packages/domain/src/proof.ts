export const PROOF_KINDS = ['photo', 'signature'] as const;
export type ProofKind = (typeof PROOF_KINDS)[number];

export const PROOF_REQUIREMENTS = [...PROOF_KINDS, 'both'] as const;
export type ProofRequirement = (typeof PROOF_REQUIREMENTS)[number];

export function listRequiredProofKinds(requirement: ProofRequirement): ProofKind[] {
  return requirement === 'both' ? [...PROOF_KINDS] : [requirement];
}

export function listMissingProofKinds(requirement: ProofRequirement, capturedKinds: readonly ProofKind[]): ProofKind[] {
  return listRequiredProofKinds(requirement).filter((kind) => !capturedKinds.includes(kind));
}

/** The name on the last proof that the delivering driver captured with one. */
export function findRecipientName(
  proofs: readonly { driverId: string; recipientName: string | null }[],
  driverId: string | null,
): string | undefined {
  return proofs.findLast((proof) => proof.driverId === driverId && proof.recipientName)?.recipientName ?? undefined;
}
