import { useEffect, useEffectEvent, useState } from "react";
import { useBoardData } from "../../hooks/useBoardData";
import { useNewCalls } from "../../hooks/useNewCalls";
import { useRuntime } from "../../hooks/useRuntime";
import { useSession } from "../../hooks/useSession";
import { useTimeout } from "../../hooks/useTimeout";
import { createAnnouncer } from "../../lib/display/announcer";
import { getCallKey } from "../../lib/display/calls";
import Board from "./Board";
import BoardNotice from "./BoardNotice";

const FLASH_DURATION_MS = 5000;
const NO_DEPARTMENTS_MESSAGE = "An admin can choose what this screen shows under Manage, then Displays.";

/** Mounted for one new call: it queues the call's sound, and times its flash whatever other calls arrive. */
function CallAlert({ call, announcer, onFlashEnd }) {
  const { isSpeechEnabled } = useSession().display;
  const announceCall = useEffectEvent(() => announcer.announceCall(call, { isSpeechEnabled }));
  useEffect(() => announceCall(), []);
  useTimeout(() => onFlashEnd(call), FLASH_DURATION_MS);
  return null;
}

/** The board of the signed-in display, with its flashes and sounds. */
export default function LiveBoard() {
  const { platform } = useRuntime();
  const { layout, message } = useSession().display;
  const { calls, queues, callsResult, hasData } = useBoardData();
  const { newCalls, expireCall } = useNewCalls(callsResult);
  const [announcer] = useState(() => createAnnouncer(platform));
  useEffect(() => announcer.clearBacklog, [announcer]);

  function renderContent() {
    if (!hasData) return <BoardNotice icon="sync" title="One moment" message="The queue appears when it has loaded." />;
    if (queues.length === 0)
      return <BoardNotice icon="business" title="No departments" message={NO_DEPARTMENTS_MESSAGE} />;
    const flashingIds = newCalls.map(({ id }) => id);
    return <Board layout={layout} calls={calls} queues={queues} flashingIds={flashingIds} message={message} />;
  }

  return (
    <>
      {renderContent()}
      {newCalls.map((call) => (
        <CallAlert key={getCallKey(call)} call={call} announcer={announcer} onFlashEnd={expireCall} />
      ))}
    </>
  );
}
