import { isDisplayOnline } from "../../domain/displays";
import { formatCount, formatDate } from "./format";

export function summarizeDepartments(departments, counters) {
  if (departments.length === 0) return "Add your first queue";
  const departmentIds = new Set(departments.map(({ id }) => id));
  const counterCount = counters.filter(({ departmentId }) => departmentIds.has(departmentId)).length;
  return `${formatCount(departments.length, "department")} · ${formatCount(counterCount, "counter")}`;
}

export function summarizeStaff(members, invites, nowMs) {
  const activeCount = members.filter(({ status }) => status === "active").length;
  const invitedCount = invites.filter(({ expiresAt }) => expiresAt > nowMs).length;
  return invitedCount > 0 ? `${activeCount} active · ${invitedCount} invited` : `${activeCount} active`;
}

export function summarizeDisplays(displays, nowMs) {
  const onlineCount = displays.filter((display) => isDisplayOnline(display, nowMs)).length;
  if (displays.length === 0) return "Show the queue on a TV";
  if (displays.length === 1) return `${displays[0].name} is ${onlineCount === 1 ? "online" : "offline"}`;
  return `${onlineCount} of ${displays.length} online`;
}

export function summarizePlan({ plan, planExpiresAt, timeZone }, isPro) {
  if (!planExpiresAt || plan !== "pro") return isPro ? "Pro" : "Free · see what Pro adds";
  return `Pro ${isPro ? "until" : "ended on"} ${formatDate(planExpiresAt, timeZone)}`;
}
