import { initializeApp } from "firebase-admin/app";
import { createSmtpMailer } from "../../functions/src/core/mailer.js";
import { createFunctions } from "../../functions/src/createFunctions.js";
import { EMULATOR_ENVIRONMENT, LOOPBACK_HOST, PORTS } from "../settings.js";
import { createFakeReceiptVerifiers } from "./fakeStore.js";

// The CLI does not pass its own environment to the process that discovers the functions.
process.env.METADATA_SERVER_DETECTION = EMULATOR_ENVIRONMENT.METADATA_SERVER_DETECTION;

export const { handleAuthAction, handleCompanyAction, handleQueueAction, handleReportAction, closeDay } =
  createFunctions({
    app: initializeApp(),
    mailer: createSmtpMailer({
      smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
      fromAddress: "Callboard <no-reply@callboard.test>",
    }),
    receiptVerifiers: createFakeReceiptVerifiers(),
    getCurrentTime: Date.now,
  });

export { writeLowerBoundProjection } from "./lowerBound.js";
