import multipart from '@fastify/multipart';
import { MAX_UPLOAD_BYTES } from '@fleet/contract/uploads';
import type { Dependencies } from './dependencies.ts';
import { registerAccountRoutes } from './features/account/account-routes.ts';
import { registerAlertRoutes } from './features/alerts/alert-routes.ts';
import { registerAuthRoutes } from './features/auth/auth-routes.ts';
import { registerDispatchRoutes } from './features/dispatch/dispatch-routes.ts';
import { registerDispatchPlanRoutes } from './features/dispatch-plans/dispatch-plan-routes.ts';
import { registerDocumentRoutes } from './features/documents/document-routes.ts';
import { registerDriverRoutes } from './features/drivers/driver-routes.ts';
import { registerGeocodingRoutes } from './features/geocoding/geocoding-routes.ts';
import { registerHealthRoutes } from './features/health/health-routes.ts';
import { registerInvitationRoutes } from './features/invitations/invitation-routes.ts';
import { registerOrganisationRoutes } from './features/organisations/organisation-routes.ts';
import { registerPingRoutes } from './features/pings/ping-routes.ts';
import { registerProofRoutes } from './features/proofs/proof-routes.ts';
import { registerPushRoutes } from './features/push/push-routes.ts';
import { registerReceiptRoutes } from './features/receipts/receipt-routes.ts';
import { registerReportRoutes } from './features/reports/report-routes.ts';
import { registerShiftRoutes } from './features/shifts/shift-routes.ts';
import { registerTrackingRoutes } from './features/tracking/tracking-routes.ts';
import { registerTripImportRoutes } from './features/trip-imports/trip-import-routes.ts';
import { registerTripRoutes } from './features/trips/trip-routes.ts';
import { registerUploadRoutes } from './features/uploads/upload-routes.ts';
import { registerUserRoutes } from './features/users/user-routes.ts';
import { registerVehicleRoutes } from './features/vehicles/vehicle-routes.ts';
import type { Server } from './http/server.ts';
import { registerSocketRoutes } from './realtime/socket-routes.ts';

export function registerRoutes(server: Server, dependencies: Dependencies): void {
  registerAccountRoutes(server, dependencies);
  registerAlertRoutes(server, dependencies);
  registerAuthRoutes(server, dependencies);
  registerDispatchRoutes(server, dependencies);
  registerDispatchPlanRoutes(server, dependencies);
  registerDocumentRoutes(server, dependencies);
  registerDriverRoutes(server, dependencies);
  registerGeocodingRoutes(server, dependencies);
  registerHealthRoutes(server, dependencies);
  registerInvitationRoutes(server, dependencies);
  registerOrganisationRoutes(server, dependencies);
  registerPingRoutes(server, dependencies);
  registerProofRoutes(server, dependencies);
  registerPushRoutes(server, dependencies);
  registerReceiptRoutes(server, dependencies);
  registerReportRoutes(server, dependencies);
  registerShiftRoutes(server, dependencies);
  registerTrackingRoutes(server, dependencies);
  registerTripRoutes(server, dependencies);
  registerUserRoutes(server, dependencies);
  registerVehicleRoutes(server, dependencies);
  registerSocketRoutes(server, dependencies);

  // A scope of their own keeps the multipart hooks off every other request.
  server.register(async (scope: Server) => {
    await scope.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 20 } });
    registerTripImportRoutes(scope, dependencies);
    registerUploadRoutes(scope, dependencies);
  });
}
