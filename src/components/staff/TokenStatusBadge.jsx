import Badge from "../Badge";

const BADGES_BY_STATUS = {
  waiting: { label: "Waiting", tone: "neutral" },
  called: { label: "Called", tone: "accent" },
  serving: { label: "Serving", tone: "success" },
  done: { label: "Done", tone: "success" },
  no_show: { label: "No-show", tone: "warning" },
  cancelled: { label: "Cancelled", tone: "failure" },
};

export default function TokenStatusBadge({ status }) {
  return <Badge {...BADGES_BY_STATUS[status]} />;
}
