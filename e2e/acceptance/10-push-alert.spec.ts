import { startFakeExpoApi, type FakeExpoApi } from '@fleet/dev/fakes/fake-expo-api';
import { createDriverOnTrip } from '../support/driver-app.ts';
import { expect, test as baseTest } from '../support/fixtures.ts';
import { pressButton } from '../support/form-actions.ts';

const test = baseTest.extend<{ expoApi: FakeExpoApi }>({
  expoApi: async ({}, use) => {
    const expoApi = await startFakeExpoApi();
    await use(expoApi);
    await expoApi.stop();
  },
  backendOptions: ({ expoApi }, use) => use({ createAdapters: () => ({ pushSender: expoApi.pushSender }) }),
});

test('a pickup sends the manager a push that opens the trip', async ({ backend, expoApi, openApp }) => {
  const { admin, driver, trip } = await createDriverOnTrip(backend, { state: 'at_pickup' });
  const managerPage = await openApp({ user: admin, path: '/vehicles', pushUrl: expoApi.url });
  await expect.poll(() => backend.database.selectFrom('pushTokens').selectAll().execute()).toHaveLength(1);
  const driverPage = await openApp({ user: driver, path: '/driver/trip' });

  await pressButton(driverPage, 'Picked up');
  await managerPage.getByRole('button', { name: `picked up ${trip.ref}` }).click();

  await expect(managerPage).toHaveURL(`/dashboard/trips/${trip.id}`);
  await expect(managerPage.getByText(trip.ref).filter({ visible: true })).toBeVisible();
});
