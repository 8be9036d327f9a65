import { once } from "node:events";
import { createServer } from "node:http";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { LOOPBACK_HOST, PORTS } from "../settings.js";

async function parseEmail(stream, { envelope }) {
  const { subject, text } = await simpleParser(stream);
  return { from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, subject, text };
}

export function printEmail({ to, subject, text }) {
  console.log(`\n--- Email to ${to}: ${subject}\n${text.trim()}\n---\n`);
}

/**
 * Starts an SMTP server that delivers nothing, and an HTTP server that lists what it has received:
 * `GET /?to=ADDRESS`. Both end with the process.
 */
export async function startMailServer({ onEmail }) {
  const emails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseEmail(stream, session).then((email) => {
        emails.push(email);
        onEmail?.(email);
        callback();
      }, callback);
    },
  });
  // A client that disconnects mid-message is reported as an error of the server.
  smtpServer.on("error", (error) => console.warn(`SMTP connection failed: ${error.message}`));

  const mailboxServer = createServer((request, response) => {
    const address = new URL(request.url, `http://${LOOPBACK_HOST}`).searchParams.get("to");
    response.setHeader("content-type", "application/json");
    response.end(JSON.stringify(emails.filter(({ to }) => to === address)));
  });

  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), "listening");
  await once(mailboxServer.listen(PORTS.mailbox, LOOPBACK_HOST), "listening");
}
