import { once } from "node:events";
import * as logger from "firebase-functions/logger";
import { SMTPServer } from "smtp-server";
import { LOOPBACK_HOST, PORTS } from "../../dev/settings.js";
import { createSmtpMailer } from "../../functions/src/core/mailer.js";
import { createUniqueEmail } from "../support/fixtures.js";
import { waitForEmail } from "../support/mailbox.js";

function createMailer(port) {
  return createSmtpMailer({ smtpUrl: `smtp://${LOOPBACK_HOST}:${port}`, fromAddress: "callboard@example.com" });
}

test("delivers non-ASCII text over SMTP unchanged", async () => {
  const email = { to: createUniqueEmail(), subject: "Join Phòng khám Hòa Bình", text: "<b>عيادة النور</b>" };

  await createMailer(PORTS.smtp).sendMail(email);

  expect(await waitForEmail(email.to)).toMatchObject({
    subject: email.subject,
    text: expect.stringContaining(email.text),
  });
});

test("reports a rejection as MAIL_FAILED without the server's response, which can quote the code", async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: (address, session, callback) => callback(new Error("Rejected: 482913 is your code")),
  });
  await once(smtpServer.listen(0, LOOPBACK_HOST), "listening");

  const error = await createMailer(smtpServer.server.address().port)
    .sendMail({ to: createUniqueEmail(), subject: "482913 is your code", text: "482913" })
    .catch((caughtError) => caughtError);
  await new Promise((resolve) => smtpServer.close(resolve));

  expect(error).toMatchObject({ reason: "MAIL_FAILED", message: "SMTP delivery failed with code EENVELOPE" });
  expect(logger.error.mock.calls).toEqual([
    ["SMTP delivery failed", { code: "EENVELOPE", command: "RCPT TO", responseCode: 550 }],
  ]);
});
