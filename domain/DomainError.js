/**
 * A refusal that the caller can act on. `reason` is the stable code that the app maps to the user's words;
 * `details` reaches the client. `message` is logged, so it never contains a customer name, note or sign-in code.
 */
export class DomainError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = "DomainError";
    this.reason = reason;
    this.details = details;
  }
}
