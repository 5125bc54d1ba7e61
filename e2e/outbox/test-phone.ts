import { randomUUID } from 'node:crypto';
import { createSignature } from '@fleet/dev/testing/image-factories';
import type { TestServer } from '@fleet/dev/testing/test-server';
import type { TestUser } from '@fleet/dev/testing/user-factories';
import type { DriverServices } from '@fleet/mobile/driver/driver-services';
import type { LocalFile, LocalFiles, UploadRequest } from '@fleet/mobile/platform/files';
import type { LocationFix } from '@fleet/mobile/platform/location';
import { createServices, type Services } from '@fleet/mobile/services/create-services';
import { createDeviceState, createFakeLocation } from '@fleet/mobile/testing/fake-device';
import { createMemoryStore } from '@fleet/mobile/testing/memory-store';
import { createNodeDatabase } from '@fleet/mobile/testing/node-database';
import { startSession } from '@fleet/server/features/auth/session-service';
import { createConnection, type Connection, type NetworkState } from './unreliable-network.ts';

const IMAGE_BYTES = new Uint8Array(await createSignature());

interface RunningApp {
  connection: Connection;
  services: Services;
  driver: DriverServices;
}

/** The app's real services on storage that survives a restart. */
export interface TestPhone {
  driverId: string;
  network: NetworkState;
  /** The current run of the app. */
  getApp: () => RunningApp;
  createFile: () => LocalFile;
  countFiles: () => number;
  recordFix: (fix: Partial<LocationFix>) => Promise<void>;
  restart: () => Promise<void>;
  /** Tries once to send the queues, and restarts the app if a fault kills it. Resolves with whether all was sent. */
  sendQueued: () => Promise<boolean>;
}

function buildMultipartRequest({ url, headers, fields }: UploadRequest): Request {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', new File([IMAGE_BYTES], 'image.png'));
  return new Request(url, { method: 'POST', headers, body });
}

/** Signs `user` in and loads the shift. Location updates come only from `recordFix`. */
export async function createTestPhone(testServer: TestServer, user: TestUser): Promise<TestPhone> {
  const network: NetworkState = { isOnline: true, faults: [] };
  const storage = {
    secureStorage: createMemoryStore(),
    keyValueStore: createMemoryStore(),
    database: createNodeDatabase(),
  };
  const filePaths = new Set<string>();
  const files: LocalFiles = {
    getUri: (path) => path,
    exists: (path) => filePaths.has(path),
    remove: (path) => Promise.resolve(void filePaths.delete(path)),
  };

  function createFile(): LocalFile {
    const path = randomUUID();
    filePaths.add(path);
    return { path, name: 'image.png', mimeType: 'image/png', sizeBytes: IMAGE_BYTES.length };
  }

  async function launchApp(): Promise<RunningApp> {
    const connection = createConnection(testServer, network);
    const services = createServices({
      ...storage,
      files,
      apiUrl: 'http://localhost',
      fetch: connection.fetch,
      uploader: { upload: (request) => connection.fetch(buildMultipartRequest(request)) },
      createId: randomUUID,
      signatureEncoder: { encode: () => Promise.resolve(createFile()) },
      location: createFakeLocation(createDeviceState({ areLocationServicesEnabled: false })),
      battery: { getLevel: () => Promise.resolve(null) },
    });
    await services.clock.load();
    await services.session.load();
    return { connection, services, driver: services.getDriverServices(user.userId) };
  }

  let app = await launchApp();
  const session = await testServer.database
    .transaction()
    .execute((transaction) => startSession(testServer, transaction, { orgId: user.orgId, userId: user.userId }));
  await app.services.session.signIn(session);
  await app.driver.shift.refresh();

  async function restart(): Promise<void> {
    app.connection.kill();
    await app.connection.killed;
    app = await launchApp();
  }

  return {
    driverId: user.userId,
    network,
    createFile,
    restart,
    getApp: () => app,
    countFiles: () => filePaths.size,

    recordFix(fix) {
      const defaults = { lat: -34.9, lng: -56.2, accuracyM: 8, heading: null, speedMps: null, isMocked: false };
      return app.driver.tracker.recordFixes([{ ...defaults, timestampMs: Date.now(), ...fix }]);
    },

    async sendQueued() {
      const isSent = await Promise.race([app.driver.sendQueued(), app.connection.killed]);
      if (!app.connection.isKilled()) return isSent === true;
      await restart();
      return false;
    },
  };
}
