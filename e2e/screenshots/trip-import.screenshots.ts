import { DEMO_ADMIN } from '@fleet/dev/demo/demo-fleet';
import { captureState } from '../support/capture.ts';
import { MANAGER_DEVICES } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillFields, pressButton } from '../support/form-actions.ts';
import { chooseCsvFile } from '../support/trip-import.ts';

const LINES = [
  'Order;Address;Customer;Phone;Date;Window;Fee',
  'A-101;Avenida Brasil 2890;Clínica Sur;099 123 456;12/01/2027;11:00-12:00;420',
  'A-102;Bulevar España 2339;Librería Puro Verso;;12/01/2027;11:00-12:00;380,50',
  'A-103;Avenida Itlia 4939;Ferretería Malvín;;12/01/2027;11:30-13:00;1,500',
  'A-104;Colonia 1250;Cooperativa de Productores Agropecuarios del Sur de Canelones;;12/01/2027;12:00-14:00;610',
  'A-105;Avenida General Rivera 3501;Óptica Buceo;;12/01/2027;12:00-14:00;290',
  'A-106;Paysandú 955;Imprenta Norte;call first;12/01/2027;14:00-16:00;350',
  'A-107;Arenal Grande 1512;Café Cordón;;12/01/2027;14:00-16:00;275',
  'A-108;Maldonado 1029;Taller Sur;;12/01/2027;15:00-17:00;460',
];

test.use({ backendOptions: { hasDemoData: true } });

test('choosing a file', async ({ openApp }) => {
  const page = await openApp({ user: DEMO_ADMIN, path: '/trips/import' });
  await expect(page.getByText('Start from a spreadsheet')).toBeVisible();
  await captureState(page, 'trip-import/empty', MANAGER_DEVICES);

  const response = Promise.withResolvers();
  await page.route('**/trip-imports/preview', (route) => response.promise.then(() => route.continue()));
  const progress = { stage: 'geocoding', completedCount: 1250, totalCount: 2000 };
  await page.route('**/trip-imports/progress', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { progress } }),
  );
  await chooseCsvFile(page, LINES.slice(0, 1));
  await expect(page.getByText('1,250 of 2,000')).toBeVisible();
  await captureState(page, 'trip-import/loading', MANAGER_DEVICES);

  response.resolve();
  await expect(page.getByText("This file can't be imported")).toBeVisible();
  await captureState(page, 'trip-import/error', MANAGER_DEVICES);
});

test('reviewing rows', async ({ openApp }) => {
  const page = await openApp({ user: DEMO_ADMIN, path: '/trips/import' });
  await chooseCsvFile(page, LINES);
  await expect(page.getByRole('button', { name: '12 January', exact: true })).toBeVisible();
  await captureState(page, 'trip-import/questions', MANAGER_DEVICES);

  await pressButton(page, '12 January');
  await pressButton(page, '1500');
  await pressButton(page, 'Columns');
  await captureState(page, 'trip-import/columns', MANAGER_DEVICES);

  await pressButton(page, 'Fill in once');
  await fillFields(page, { Pickup: 'Avenida 18 de Julio 1360' });
  await page.getByRole('button', { name: /^Avenida 18 de Julio 1360/ }).click();
  await captureState(page, 'trip-import/defaults', MANAGER_DEVICES);

  await pressButton(page, 'Apply');
  await expect(page.getByRole('button', { name: /^Import \d trips/ })).toBeEnabled();
  await captureState(page, 'trip-import/filled', MANAGER_DEVICES);

  await page
    .getByText(/Did you mean/)
    .first()
    .click();
  await captureState(page, 'trip-import/row', MANAGER_DEVICES);

  await pressButton(page, 'Save row');
  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await captureState(page, 'trip-import/offline', MANAGER_DEVICES);

  await page.context().setOffline(false);
  await pressButton(page, /^Import \d trips/);
  await pressButton(page, 'Import the rest');
  await expect(page.getByText(/trips imported/)).toBeVisible();
  await captureState(page, 'trip-import/done', MANAGER_DEVICES);

  await pressButton(page, 'Open the Dashboard');
  await expect(page).toHaveURL(/\/dashboard$/);
});

test('import with large text', async ({ openApp }) => {
  const page = await openApp({ user: DEMO_ADMIN, path: '/trips/import', fontScale: 2 });
  await expect(page.getByText('Start from a spreadsheet')).toBeVisible();
  await captureState(page, 'large-text/import-file', ['tablet', 'phone']);

  await chooseCsvFile(page, LINES);
  await expect(page.getByRole('button', { name: '12 January', exact: true })).toBeVisible();
  await captureState(page, 'large-text/import-review', ['tablet', 'phone']);

  await pressButton(page, 'Columns');
  await captureState(page, 'large-text/import-columns', ['tablet', 'phone']);
});
