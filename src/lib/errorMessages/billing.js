import { FREE_PLAN_LIMITS } from "../../../domain/plan";

/** What each `details.limit` of a PLAN_LIMIT refusal means. */
export const PLAN_LIMIT_DESCRIPTIONS = {
  departments: `The Free plan includes ${FREE_PLAN_LIMITS.departments} department.`,
  members: `The Free plan includes ${FREE_PLAN_LIMITS.members} team members.`,
  displays: `The Free plan includes ${FREE_PLAN_LIMITS.displays} display.`,
  reportDays: `The Free plan includes reports for the last ${FREE_PLAN_LIMITS.reportDays} days.`,
  branding: "Your own logo, colors and ticket text are part of Pro.",
  export: "Exporting reports is part of Pro.",
};

export const billingErrorMessages = {
  LOGO_INVALID: "That picture can't be used as a logo. Try another PNG or JPEG.",
  PLAN_LIMIT: ({ limit }) => `${PLAN_LIMIT_DESCRIPTIONS[limit]} An admin can upgrade under Manage, then Plan.`,
  PURCHASE_ENDED: "That subscription has expired or was refunded.",
  PURCHASE_FAILED: "The payment didn't go through. Check your payment method in the store and try again.",
  PURCHASE_NOT_FOUND: "No Pro purchase was found. Check that this device uses the store account that paid.",
  PURCHASE_OTHER_COMPANY: "That subscription belongs to another company. Each company needs its own.",
  PURCHASE_UNCONFIRMED: "You have paid, but the connection dropped before Pro was turned on. Tap Restore purchase.",
  PURCHASE_UNPAID: "The store is still waiting for your payment. Once it goes through, tap Restore purchase.",
  PURCHASES_UNAVAILABLE: "Purchases aren't available in this version of Callboard.",
  RECEIPT_INVALID: "The store doesn't recognize that purchase.",
  STORE_UNAVAILABLE: "The store isn't answering. If you paid, nothing is lost: tap Restore purchase in a few minutes.",
  STORE_UNCONFIGURED: "Purchases from this store aren't set up yet. Ask whoever provides Callboard to you about Pro.",
};
