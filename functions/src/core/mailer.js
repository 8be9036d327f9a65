import * as logger from "firebase-functions/logger";
import nodemailer from "nodemailer";
import { DomainError } from "../../../domain/DomainError.js";

// nodemailer's defaults are minutes long; the app abandons a request after about 10 seconds.
const SMTP_TIMEOUT_MS = 8000;

/** `smtpUrl` is a nodemailer connection URL, such as smtps://user:password@smtp.example.com. */
export function createSmtpMailer({ smtpUrl, fromAddress }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function sendMail({ to, subject, text }) {
    try {
      await transport.sendMail({ from: fromAddress, to, subject, text });
    } catch ({ code, command, responseCode }) {
      // The error's message is omitted, because an SMTP server's response can quote the email and its sign-in code.
      logger.error("SMTP delivery failed", { code, command, responseCode });
      throw new DomainError("MAIL_FAILED", `SMTP delivery failed with code ${code}`);
    }
  }

  return { sendMail };
}
