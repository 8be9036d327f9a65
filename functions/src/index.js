import { initializeApp } from "firebase-admin/app";
import { onInit, setGlobalOptions } from "firebase-functions";
import { defineInt, defineSecret, defineString } from "firebase-functions/params";
import { createReceiptVerifiers } from "./billing/receiptVerifiers.js";
import { createSmtpMailer } from "./core/mailer.js";
import { createFunctions } from "./createFunctions.js";

function defineStoreSetting(name, description) {
  return defineString(name, { default: "", description: `${description} Leave empty if this store is not used.` });
}

const smtpUrl = defineSecret("SMTP_URL");
const mailFromAddress = defineString("MAIL_FROM_ADDRESS", {
  description: "The sender of sign-in codes and invites, such as Callboard <no-reply@example.com>.",
});
const queueMinInstances = defineInt("QUEUE_MIN_INSTANCES", {
  default: 0,
  description: "Instances of handleQueueAction that stay running. Each avoids cold starts and is billed while idle.",
});
const googlePlayPackageName = defineStoreSetting("GOOGLE_PLAY_PACKAGE_NAME", "The Android application id.");
const appStoreBundleId = defineStoreSetting("APP_STORE_BUNDLE_ID", "The iOS bundle identifier.");
const appStoreIssuerId = defineStoreSetting("APP_STORE_ISSUER_ID", "The issuer id of the In-App Purchase key.");
const appStoreKeyId = defineStoreSetting("APP_STORE_KEY_ID", "The id of the In-App Purchase key.");
const appStorePrivateKey = defineSecret("APP_STORE_PRIVATE_KEY");

setGlobalOptions({ memory: "256MiB", secrets: [smtpUrl, appStorePrivateKey] });

// The CLI loads this module during a deploy, when parameters have no value. onInit runs before the first request.
const mailer = {};
const receiptVerifiers = {};
onInit(() => {
  const googlePlay = { packageName: googlePlayPackageName.value() };
  const appStore = {
    bundleId: appStoreBundleId.value(),
    issuerId: appStoreIssuerId.value(),
    keyId: appStoreKeyId.value(),
    privateKey: appStorePrivateKey.value(),
  };
  Object.assign(mailer, createSmtpMailer({ smtpUrl: smtpUrl.value(), fromAddress: mailFromAddress.value() }));
  Object.assign(receiptVerifiers, createReceiptVerifiers({ googlePlay, appStore }));
});

export const { handleAuthAction, handleCompanyAction, handleQueueAction, handleReportAction, closeDay } =
  createFunctions({
    app: initializeApp(),
    mailer,
    receiptVerifiers,
    getCurrentTime: Date.now,
    deployOptions: {
      handleQueueAction: { minInstances: queueMinInstances },
      // One export page at a time is what fits in 256 MiB.
      handleReportAction: { concurrency: 1, timeoutSeconds: 120 },
      closeDay: { timeoutSeconds: 540 },
    },
  });
