import pRetry from "p-retry";
import { LOOPBACK_HOST, PORTS } from "../../dev/settings.js";

const POLL_OPTIONS = { retries: 150, factor: 1, minTimeout: 200 };

/** Every email that the local SMTP server has received for `address`, oldest first: `{ from, to, subject, text }`. */
export async function listEmails(address) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.mailbox}/?to=${encodeURIComponent(address)}`);
  return response.json();
}

/** Waits for the email to `address` at `index` in arrival order. */
export function waitForEmail(address, index = 0) {
  return pRetry(async () => {
    const emails = await listEmails(address);
    if (index >= emails.length) throw new Error(`${address} has no email at index ${index}`);
    return emails[index];
  }, POLL_OPTIONS);
}

export async function waitForSignInCode(address, index = 0) {
  const { text } = await waitForEmail(address, index);
  return text.match(/\b\d{6}\b/)[0];
}
