import { describe, expect, it } from 'vitest';
import { rankCandidates, type Candidate, type Difference } from './ranking.ts';

const FLEET_POSITION = { lat: 0, lng: 0 };
const ANTIPODE = { lat: 0, lng: 180 };

function buildCandidate(label: string, differences: Difference[], overrides = {}): Candidate {
  return { result: { label, ...FLEET_POSITION, precision: 'address', area: null, ...overrides }, differences };
}

function listRankedLabels(...candidates: Candidate[]) {
  return rankCandidates(candidates, FLEET_POSITION).map(({ label }) => label);
}

describe('order', () => {
  it.each([
    ['omitted_generic_word', 'business'],
    ['business', 'locality'],
    ['omitted_generic_word', 'word_prefix'],
    ['omitted_number_suffix', 'number_prefix'],
    ['word_prefix', 'typo'],
    ['number_prefix', 'typo'],
    ['typo', 'omitted_word'],
    ['omitted_word', 'extra_word'],
    ['typo', 'unknown_number'],
    ['unknown_number', 'omitted_name_number'],
  ])('ranks %s before %s', (first, second) => {
    expect(listRankedLabels(buildCandidate(second, [second]), buildCandidate(first, [first]))).toEqual([first, second]);
  });

  it('ranks a typo near the fleet before the correct spelling at the greatest distance', () => {
    const labels = listRankedLabels(buildCandidate('far', [], ANTIPODE), buildCandidate('near', ['typo']));

    expect(labels).toEqual(['near', 'far']);
  });

  it('ranks a full match at the greatest distance before an extra word near the fleet', () => {
    const labels = listRankedLabels(buildCandidate('near', ['extra_word']), buildCandidate('far', [], ANTIPODE));

    expect(labels).toEqual(['far', 'near']);
  });

  it('drops a result that is more than two typos worse than the best', () => {
    const labels = listRankedLabels(
      buildCandidate('no typo', []),
      buildCandidate('two typos', ['typo', 'typo']),
      buildCandidate('three typos', ['typo', 'typo', 'typo']),
    );

    expect(labels).toEqual(['no typo', 'two typos']);
  });
});

describe('isExact', () => {
  it('is true only for the closest of the fully named addresses', () => {
    const candidates = [buildCandidate('Italia 100', ['extra_detail']), buildCandidate('Avenida Italia 100', [])];

    expect(rankCandidates(candidates, FLEET_POSITION)).toMatchObject([
      { label: 'Avenida Italia 100', isExact: true },
      { label: 'Italia 100', isExact: false },
    ]);
  });

  it('is false for a street without a house number', () => {
    const street = buildCandidate('Italia', [], { precision: 'street' });

    expect(rankCandidates([street], FLEET_POSITION)).toMatchObject([{ isExact: false }]);
  });
});
