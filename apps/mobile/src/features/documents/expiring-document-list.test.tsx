import { screen } from '@testing-library/react-native';
import { buildDocument } from '../../../testing/document-factories';
import { renderScreen } from '../../../testing/render-screen';
import { ExpiringDocumentList } from './expiring-document-list';

it('lists expired documents first', async () => {
  const items = [
    buildDocument({ id: 'pending', approvalStatus: 'pending' }),
    buildDocument({ id: 'expiring' }),
    buildDocument({ id: 'expired', state: 'expired', expiresOn: '2027-01-02' }),
  ];

  await renderScreen(<ExpiringDocumentList />, { api: { 'GET /documents/due': { items, totalCount: 3 } } });

  const headings = await screen.findAllByRole('heading');
  expect(headings.map(({ children }) => children[0])).toEqual(['Expired · 1', 'Within 30 days · 1', 'To approve · 1']);
});
