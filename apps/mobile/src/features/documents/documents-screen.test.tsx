import type { DocumentDetail } from '@fleet/contract/documents';
import { screen, waitFor } from '@testing-library/react-native';
import { buildDocument, TEST_DOCUMENT_ID } from '../../../testing/document-factories';
import { buildDriver, TEST_DRIVER_ID } from '../../../testing/driver-factories';
import { createErrorResponse, createPage } from '../../../testing/fake-api';
import { renderScreen } from '../../../testing/render-screen';
import { chooseDate, fillField, pressButton } from '../../../testing/user-actions';
import { DocumentsScreen } from './documents-screen';

type Options = Parameters<typeof renderScreen>[1];

function renderDocuments(documents: DocumentDetail[], options: Options = {}) {
  const api = {
    'GET /documents': createPage(documents),
    'GET /documents/{id}': documents[0] ?? buildDocument(),
    'POST /documents': buildDocument(),
    'PUT /documents/{id}': buildDocument(),
    'POST /uploads': { fileKey: 'uploaded.jpg' },
    'GET /drivers': createPage([buildDriver()]),
    'GET /vehicles': createPage([]),
    ...options.api,
  };
  return renderScreen(<DocumentsScreen />, { url: '/documents', ...options, api });
}

function renderPanel(overrides: Partial<DocumentDetail> = {}, options: Options = {}) {
  return renderDocuments([buildDocument(overrides)], { url: `/documents?id=${TEST_DOCUMENT_ID}`, ...options });
}

async function fillRenewal() {
  await pressButton('Renew');
  await chooseDate('Expiry date', '2032-01-16');
  await pressButton('Camera');
  await screen.findByRole('button', { name: 'Remove Photo 1' });
}

describe('the table', () => {
  it.each([
    ['2027-01-10', /Expired/],
    ['2027-01-11', /Expires today/],
    ['2027-01-16', /5 days left/],
    ['2027-02-11', /Valid/],
  ])('labels a document that expires on %s with %s', async (expiresOn, label) => {
    await renderDocuments([buildDocument({ expiresOn })]);

    expect(await screen.findByRole('button', { name: /Camila Rossi/ })).toHaveTextContent(label);
  });

  it('offers Retry when the next page fails', async () => {
    const firstPage = { items: [buildDocument()], nextCursor: 'page-2' };
    const listDocuments = ({ query }) => (query.cursor ? createErrorResponse(403, 'forbidden') : firstPage);

    await renderDocuments([], { api: { 'GET /documents': listDocuments } });

    expect(await screen.findByText("Couldn't load more documents")).toBeOnTheScreen();
  });

  it('requests only current documents for a state filter', async () => {
    const { api } = await renderDocuments([buildDocument()]);

    await pressButton(/^Status:/);
    await pressButton('Expired');

    await waitFor(() =>
      expect(api.listRequests('GET /documents').at(-1)?.query).toEqual({ state: 'expired', approvalStatus: 'current' }),
    );
  });
});

describe('the form', () => {
  it('uploads the files and saves the document for the chosen owner', async () => {
    const { api } = await renderDocuments([buildDocument({ ownerName: 'Mateo Silva' })]);

    await pressButton('Add a document');
    await screen.findByRole('button', { name: /^Belongs to:/, disabled: false });
    await pressButton(/^Belongs to:/);
    await pressButton(/Camila Rossi/);
    await fillField('Number', 'LC-1');
    await chooseDate('Expiry date', '2032-01-16');
    await pressButton('PDF');
    await pressButton('Save');

    await screen.findByText('Document saved');
    const body = {
      ownerId: TEST_DRIVER_ID,
      number: 'LC-1',
      issuedOn: null,
      expiresOn: '2032-01-16',
      fileKeys: ['uploaded.jpg'],
    };
    expect(api.listRequests('POST /documents')).toMatchObject([{ body }]);
  });

  it('names the document that a renewal replaces', async () => {
    await renderPanel();

    await pressButton('Renew');

    expect(await screen.findByText('Replaces No. LC-482193, valid until 16 Jan 2027.')).toBeOnTheScreen();
  });

  it('requires a file', async () => {
    await renderPanel();

    await pressButton('Renew');
    await pressButton('Save');

    expect(await screen.findByText('Add at least one photo or PDF')).toBeOnTheScreen();
  });

  it('refuses a file over 10 MB', async () => {
    const file = { path: 'scan', name: 'scan.pdf', mimeType: 'application/pdf', sizeBytes: 11_000_000 };
    await renderPanel({}, { device: { pickResult: { status: 'picked', file } } });

    await pressButton('Renew');
    await pressButton('PDF');

    expect(await screen.findByText('That file is larger than 10 MB')).toBeOnTheScreen();
  });

  it('keeps the picked file when the upload fails', async () => {
    const { device } = await renderPanel({}, { api: { 'POST /uploads': createErrorResponse(400, 'invalid_file') } });
    await fillRenewal();

    await pressButton('Save');

    expect(await screen.findByText("That file can't be read. Choose another one.")).toBeOnTheScreen();
    expect(device.files.size).toBe(1);
  });

  it('deletes the picked file from the device after saving', async () => {
    const { device } = await renderPanel();
    await fillRenewal();

    await pressButton('Save');

    await waitFor(() => expect(device.files.size).toBe(0));
  });

  it('keeps the stored files of an edited document', async () => {
    const { api } = await renderPanel();

    await pressButton('Edit');
    await pressButton('Save');

    await screen.findByText('Changes saved');
    expect(api.listRequests('PUT /documents/{id}')).toMatchObject([{ body: { fileKeys: ['front.jpg'] } }]);
  });
});

describe('the panel', () => {
  it("approves a driver's upload", async () => {
    await renderPanel({ approvalStatus: 'pending' }, { api: { 'POST /documents/{id}/approve': buildDocument() } });

    await pressButton('Approve');

    expect(await screen.findByRole('button', { name: 'Renew' })).toBeOnTheScreen();
  });

  it("opens a PDF in the system's viewer", async () => {
    const url = 'https://api.test/policy.pdf';
    const { device } = await renderPanel({ files: [{ fileKey: 'policy.pdf', url, thumbnailUrl: null }] });

    await pressButton('View PDF 1');

    expect(device.openedUrls).toEqual([url]);
  });

  it('names the state of an expiring document', async () => {
    await renderPanel();

    expect(await screen.findByText('Expiring')).toBeOnTheScreen();
  });

  it('says when the document was deleted', async () => {
    await renderPanel({}, { api: { 'GET /documents/{id}': createErrorResponse(404, 'not_found') } });

    expect(await screen.findByText('This document was deleted')).toBeOnTheScreen();
  });
});
