import { tripFieldsSchema } from '@fleet/contract/trips';
import { screen } from '@testing-library/react-native';
import { createErrorResponse, createPage, neverRespond, type ApiHandlers } from '../../../testing/fake-api';
import { renderScreen } from '../../../testing/render-screen';
import { buildTrip } from '../../../testing/trip-factories';
import { pressButton } from '../../../testing/user-actions';
import { TripImportScreen } from './trip-import-screen';

const SUGGESTION = {
  label: 'Avenida Italia 4939',
  lat: -34.88,
  lng: -56.1,
  precision: 'address',
  area: null,
  isExact: false,
};

function buildRow(rowNumber: number, overrides = {}, tripOverrides = {}) {
  const id = `00000000-0000-4000-8000-00000000000${rowNumber}`;
  const trip = {
    ...tripFieldsSchema.parse(buildTrip()),
    customerPhone: undefined,
    notes: undefined,
    id,
    ...tripOverrides,
  };
  return { rowNumber, trip, errors: [], suggestions: {}, isImported: false, ...overrides };
}

function buildUncertainRow(rowNumber: number) {
  const errors = [{ field: 'dropoffAddress', message: 'Did you mean Avenida Italia 4939?', isMissing: false }];
  const trip = {
    dropoffAddress: 'Itlia 4939',
    dropoffLat: undefined,
    dropoffLng: undefined,
    customerName: `Shop ${rowNumber}`,
  };
  return buildRow(rowNumber, { errors, suggestions: { dropoff: SUGGESTION } }, trip);
}

async function renderPreview(preview: object, api: ApiHandlers = {}) {
  const columns = [{ name: 'Address', example: 'Avenida Brasil 2890', field: 'dropoffAddress' }];
  const result = await renderScreen(<TripImportScreen />, {
    api: {
      'GET /geocode': createPage([]),
      'GET /trip-imports/progress': { progress: null },
      'POST /trip-imports/preview': {
        columns,
        rows: [buildRow(2)],
        ambiguousDate: null,
        ambiguousAmount: null,
        ...preview,
      },
      'POST /trip-imports': ({ body }) => ({ importedCount: body.trips.length, skippedCount: 0 }),
      ...api,
    },
  });
  await pressButton('Choose a file');
  return result;
}

it('shares the template', async () => {
  const { device } = await renderScreen(<TripImportScreen />);

  await pressButton('Get the template');

  expect(device.sharedDownloads).toMatchObject([{ fileName: 'trips.csv' }]);
});

it("shows the server's progress while the file is checked", async () => {
  const progress = { stage: 'geocoding', completedCount: 500, totalCount: 2000 };

  await renderPreview({}, { 'POST /trip-imports/preview': neverRespond, 'GET /trip-imports/progress': { progress } });

  expect(await screen.findByRole('progressbar', { name: 'Finding addresses' })).toHaveTextContent(/500 of 2,000/);
});

it('reports a failed preview request', async () => {
  await renderPreview({}, { 'POST /trip-imports/preview': () => createErrorResponse(503, 'service_unavailable') });

  expect(await screen.findByText("Couldn't check the file")).toBeOnTheScreen();
});

it('imports the rows that are ready and not yet imported', async () => {
  const { api } = await renderPreview({ rows: [buildRow(2), buildRow(3, { isImported: true })] });

  await pressButton('Import 1 trip');

  expect(await screen.findByRole('heading', { name: '1 trip imported' })).toBeOnTheScreen();
  expect(api.listRequests('POST /trip-imports')[0].body).toMatchObject({ trips: [{ id: buildRow(2).trip.id }] });
});

it('removes its copy of the file after the import', async () => {
  const { device } = await renderPreview({});

  await pressButton('Import 1 trip');

  await screen.findByRole('heading', { name: '1 trip imported' });
  expect(device.files.size).toBe(0);
});

it('removes its copy of the file when the screen closes', async () => {
  const { device } = await renderPreview({});
  await screen.findByRole('button', { name: 'Import 1 trip' });

  await pressButton('Back');

  expect(device.files.size).toBe(0);
});

it('keeps only the copy of the last chosen file', async () => {
  const { device } = await renderPreview({});

  await pressButton('Change file');

  expect(device.files.size).toBe(1);
});

it('omits the ambiguous dates from the rows when every row has one', async () => {
  const error = { field: 'windowStart', isMissing: false, isAmbiguous: true };

  await renderPreview({
    ambiguousDate: { text: '03/04', dayFirst: '2027-04-03', monthFirst: '2027-03-04' },
    rows: [
      buildRow(2, { errors: [{ ...error, message: '“03/04” can mean two dates' }] }),
      buildRow(3, { errors: [{ ...error, message: '“05/04” can mean two dates' }] }),
    ],
  });

  await screen.findByText('Which day is “03/04”?');
  expect(screen.queryByText(/two dates/)).toBeNull();
});

it('states a value that every row lacks once, above the rows', async () => {
  const errors = [{ field: 'customerName', message: 'No name', isMissing: true }];

  await renderPreview({ rows: [buildRow(2, { errors }), buildRow(3, { errors })] });

  expect(await screen.findAllByText(/^Missing/)).toHaveLength(1);
});

it('requests confirmation before excluding a row with a problem', async () => {
  await renderPreview({ rows: [buildRow(2), buildUncertainRow(3)] });

  await pressButton('Import 1 trip');

  expect(await screen.findByRole('heading', { name: 'Leave out 1 row?' })).toBeOnTheScreen();
});

it('applies a confirmed address to every row with the same text', async () => {
  const { api } = await renderPreview({ rows: [buildUncertainRow(2), buildUncertainRow(3)] });
  await pressButton(/Shop 2/);
  await pressButton('Save row');

  await pressButton('Import 2 trips');

  const dropoff = { dropoffAddress: SUGGESTION.label, dropoffLat: SUGGESTION.lat };
  expect(api.listRequests('POST /trip-imports')[0].body).toMatchObject({ trips: [dropoff, dropoff] });
});

it('opens the next row with a problem after one is excluded', async () => {
  await renderPreview({ rows: [buildUncertainRow(2), buildRow(3), buildUncertainRow(4)] });
  await pressButton(/Shop 2/);

  await pressButton('Leave out');

  expect(await screen.findByRole('heading', { name: 'Row 4' })).toBeOnTheScreen();
});

it.each([
  [
    '4 March',
    { ambiguousDate: { text: '03/04', dayFirst: '2027-04-03', monthFirst: '2027-03-04' } },
    { dateOrder: 'month_first' },
  ],
  ['1500', { ambiguousAmount: '1,500' }, { decimalSeparator: '.' }],
])('requests a new preview with the answer %s', async (answer, preview, expectedDefaults) => {
  const { api } = await renderPreview(preview);

  await pressButton(answer);

  expect(JSON.parse(api.listRequests('POST /trip-imports/preview')[1].body.defaults)).toMatchObject(expectedDefaults);
});

it('requests a new preview with a corrected column', async () => {
  const { api } = await renderPreview({});
  await pressButton('Columns');
  await pressButton('Address: Drop-off');
  await pressButton('Pickup');

  await pressButton('Apply');

  expect(api.listRequests('POST /trip-imports/preview')[1].body.mapping).toBe('{"Address":"pickupAddress"}');
});

it('explains a file that the server cannot read', async () => {
  const response = () => createErrorResponse(400, 'invalid_file', { file: 'The file has no trips.' });

  await renderPreview({}, { 'POST /trip-imports/preview': response });

  expect(await screen.findByText('The file has no trips.')).toBeOnTheScreen();
});

it('keeps the rows after a failed import', async () => {
  await renderPreview({}, { 'POST /trip-imports': () => createErrorResponse(503, 'service_unavailable') });

  await pressButton('Import 1 trip');

  await screen.findByText(/The server is busy/);
  expect(screen.getByRole('button', { name: 'Import 1 trip' })).toBeEnabled();
});
