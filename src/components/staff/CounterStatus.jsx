import { useSession } from "../../hooks/useSession";
import Notice from "../Notice";
import CurrentTokenCard from "./CurrentTokenCard";

/** Who is at the counter and which token it holds. Shows nothing for the member's own idle counter. */
export default function CounterStatus({ counter, token }) {
  const { member, company } = useSession();
  const isOwnCounter = counter.staffUserId === member.id;
  const isOccupied = Boolean(counter.staffUserId) && !isOwnCounter;
  const closedMessage = token ? "Open it to finish this token." : "Calling a token opens it again.";
  return (
    <>
      {isOccupied && (
        <Notice
          tone="warning"
          icon="person"
          title={`${counter.staffName} is using this counter`}
          message="Take it over, or change to another."
        />
      )}
      {!counter.staffUserId && <Notice icon="pause-circle" title="This counter is closed" message={closedMessage} />}
      {token && token.businessDate < company.businessDate && (
        <Notice tone="warning" message="This token is from an earlier day. Mark it done, or cancel it." />
      )}
      {token && <CurrentTokenCard token={token} />}
    </>
  );
}
