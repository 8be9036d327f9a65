import {
  callNextTokenSchema,
  callTokenSchema,
  claimCounterSchema,
  closeQueueSchema,
  issueTokenSchema,
  releaseCounterSchema,
  releaseOwnCounterSchema,
  tokenActionSchema,
  transferTokenSchema,
} from "../../../domain/schemas/queue.js";
import { claimCounter, releaseCounter, releaseOwnCounter } from "./counterClaims.js";
import { closeQueue } from "./queueClose.js";
import { callNextToken, callToken } from "./tokenCalling.js";
import {
  cancelToken,
  completeToken,
  markNoShow,
  recallToken,
  requeueToken,
  serveToken,
  transferToken,
} from "./tokenChanges.js";
import { issueToken } from "./tokenIssuing.js";

export const queueActions = {
  issueToken: { schema: issueTokenSchema, run: issueToken },
  callNextToken: { schema: callNextTokenSchema, run: callNextToken },
  callToken: { schema: callTokenSchema, run: callToken },
  recallToken: { schema: tokenActionSchema, run: recallToken },
  serveToken: { schema: tokenActionSchema, run: serveToken },
  completeToken: { schema: tokenActionSchema, run: completeToken },
  markNoShow: { schema: tokenActionSchema, run: markNoShow },
  cancelToken: { schema: tokenActionSchema, run: cancelToken },
  requeueToken: { schema: tokenActionSchema, run: requeueToken },
  transferToken: { schema: transferTokenSchema, run: transferToken },
  claimCounter: { schema: claimCounterSchema, run: claimCounter },
  releaseCounter: { schema: releaseCounterSchema, run: releaseCounter },
  releaseOwnCounter: { schema: releaseOwnCounterSchema, run: releaseOwnCounter },
  closeQueue: { schema: closeQueueSchema, run: closeQueue },
};
