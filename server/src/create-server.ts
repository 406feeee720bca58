import type { Operations } from '@butcher/core/contract/operations';
import type { FastifyInstance } from 'fastify';
import { accountHandlers } from './accounts/handlers.ts';
import { forgetSavedCards } from './accounts/saved-cards.ts';
import { blockingHandlers } from './admission/blocking.ts';
import { sendApprovalMails } from './approval/mails.ts';
import { boardHandlers } from './board/handlers.ts';
import { catalogHandlers } from './catalog/handlers.ts';
import { chatHandlers } from './chat/handlers.ts';
import { cuttingHandlers } from './cutting/handlers.ts';
import { placeHandlers } from './finding/handlers.ts';
import { shopHandlers } from './finding/shop-listing.ts';
import { notificationHandlers, notificationJobs } from './notifications/handlers.ts';
import { repeatRings } from './notifications/rings.ts';
import { eraseFormerContacts } from './order-book/contacts.ts';
import { orderBookHandlers } from './order-book/handlers.ts';
import { orderHandlers } from './orders/handlers.ts';
import { sendMails } from './orders/mails/send.ts';
import { followPayment, readPaymentAccounts } from './orders/outside-changes.ts';
import { recheckStep, recoverPayments } from './orders/recovery-job.ts';
import { cancelOrdersOfSuspendedShops, fireOrderTimers } from './orders/timer-job.ts';
import { servePages } from './pages/serve.ts';
import { sendCardMails } from './payments/account-mails.ts';
import { paymentHandlers } from './payments/handlers.ts';
import { servePhotos } from './photos/serve.ts';
import { photoJobs } from './photos/sweep.ts';
import { openDatabase } from './platform/db/database.ts';
import { migrate } from './platform/db/migrate.ts';
import { reportCrash } from './platform/http/crashes.ts';
import { createHttp } from './platform/http/create-http.ts';
import type { Handlers } from './platform/http/handlers.ts';
import { serveHealth } from './platform/http/health.ts';
import { serveOperations } from './platform/http/operations.ts';
import { serveWebApp } from './platform/http/web-app.ts';
import { deleteExpiredRows } from './platform/jobs/expired-rows.ts';
import { drainJobs, startJobs } from './platform/jobs/runner.ts';
import { serveSockets } from './platform/realtime/sockets.ts';
import type { Dependencies, Services } from './platform/services.ts';
import { priceListHandlers } from './price-lists/handlers.ts';
import { receiptHandlers } from './receipts/handlers.ts';
import { scaleHandlers } from './scale/handlers.ts';
import { shopSettingsHandlers } from './shop-settings/handlers.ts';
import { signInHandlers } from './sign-in/handlers.ts';
import { freeExpiredPlaces } from './slots/bookings.ts';
import { slotHandlers } from './slots/handlers.ts';
import { uploadPhoto } from './uploads/handlers.ts';

const handlers: Handlers<Operations> = {
  get_service_info: (_, { settings: { publicUrl, mapTiles, operator } }) =>
    Promise.resolve({ publicUrl, mapTiles, operator }),
  report_crash: reportCrash,
  ...signInHandlers,
  ...accountHandlers,
  ...placeHandlers,
  ...shopHandlers,
  ...shopSettingsHandlers,
  ...catalogHandlers,
  ...priceListHandlers,
  ...slotHandlers,
  ...paymentHandlers,
  ...orderHandlers,
  ...boardHandlers,
  ...orderBookHandlers,
  ...cuttingHandlers,
  ...scaleHandlers,
  ...receiptHandlers,
  ...chatHandlers,
  ...blockingHandlers,
  upload_photo: uploadPhoto,
  ...notificationHandlers,
};

const jobs = [
  freeExpiredPlaces,
  cancelOrdersOfSuspendedShops,
  fireOrderTimers,
  recoverPayments,
  readPaymentAccounts,
  repeatRings,
  ...notificationJobs,
  sendMails,
  sendApprovalMails,
  sendCardMails,
  forgetSavedCards,
  ...photoJobs,
  eraseFormerContacts,
  deleteExpiredRows,
];

export interface Server {
  /** Not yet listening, so that an entry point can add its own routes. */
  http: FastifyInstance;
  /** Keeps the background jobs running until the server is closed. */
  startJobs: () => void;
  /** Does all the background work that is due now. */
  runDueJobs: () => Promise<void>;
  /** For a provider's webhook: asks the gateway again about the step with this key. */
  recheckPayment: (key: string) => Promise<void>;
  /** For a provider's webhook: records whatever has happened to the payment with this id. */
  followPayment: (paymentId: string) => Promise<void>;
  /** Finishes the requests and jobs in hand, then lets go of the database. */
  close: () => Promise<void>;
}

export async function createServer(dependencies: Dependencies): Promise<Server> {
  const { settings, clock } = dependencies;
  await migrate(settings.databaseUrl);

  const http = await createHttp(dependencies);
  const db = openDatabase(settings, clock);
  const services: Services = { ...dependencies, db, log: http.log };

  await serveSockets(http, services);
  serveOperations(http, services, handlers);
  servePhotos(http, services);
  await servePages(http, services);
  await serveWebApp(http, settings.webDir);
  serveHealth(http, services);

  let stopJobs: (() => Promise<void>) | undefined;
  return {
    http,
    startJobs: () => {
      stopJobs ??= startJobs(jobs, services);
    },
    runDueJobs: () => drainJobs(jobs, services),
    recheckPayment: (key) => recheckStep(services, key),
    followPayment: (paymentId) => followPayment(services, paymentId),
    close: async () => {
      await Promise.all([http.close(), stopJobs?.()]);
      await db.close();
    },
  };
}
