import { lately, NUMBERS } from './cast';

/** Transfers, and what decides who may make them. */
export function sharingSteps({
  world,
  auditor,
  made,
  clock,
  note,
  see,
  onLine,
}) {
  async function transferStep(
    name: string,
    role: string,
    transfer,
    input = {},
  ) {
    if (!transfer) {
      return;
    }
    const again = async () => {
      const reply = await world.call(
        name,
        transfer[role],
        { id: transfer.id, ...input },
        clock.nowMs,
      );
      note(
        reply.reason ??
          (reply.transfer.returned ? 'returned' : reply.transfer.status),
      );
      await see(transfer);
      return reply.ok;
    };
    made.done.push(again);
    return again();
  }

  return {
    async send({ id, line, other, gb }) {
      const transfer = { id, giver: line, receiver: other };
      if (
        await transferStep('sendGb', 'giver', transfer, { line, to: other, gb })
      ) {
        made.send.push(transfer);
        made.given.push(transfer);
      }
    },
    async request({ id, line, other, gb }) {
      const transfer = { id, giver: other, receiver: line };
      if (
        await transferStep('requestGb', 'receiver', transfer, {
          line,
          from: other,
          gb,
        })
      ) {
        made.request.push(transfer);
      }
    },
    async accept({ pick, gb }) {
      const request = lately(made.request, pick, 4);
      if (
        await transferStep('answerGbRequest', 'giver', request, {
          answer: 'accept',
          gb,
        })
      ) {
        made.given.push(request);
      }
    },
    decline: ({ pick }) =>
      transferStep('answerGbRequest', 'giver', lately(made.request, pick, 4), {
        answer: 'decline',
      }),
    cancel: ({ pick }) =>
      transferStep(
        'cancelGbRequest',
        'receiver',
        lately(made.request, pick, 4),
      ),
    undo: ({ pick }) =>
      transferStep('undoGbSend', 'giver', lately(made.send, pick, 3)),
    giveBack: ({ pick }) =>
      transferStep('returnGbGift', 'receiver', lately(made.given, pick, 8)),
    repeat: ({ pick }) => lately(made.done, pick, 10)?.(),
    limits: ({ line, edit }) =>
      onLine(
        'setGbLimits',
        line,
        { line, ...edit },
        holder => (holder.limits = edit),
      ),
    member: ({ pick, ownSignIn }) => {
      const line = NUMBERS[1 + (pick % 2)];
      return onLine('setLineAccess', line, { line, ownSignIn }, () => {});
    },
    standing: ({ id, line, other, gb, when, timesACycle }) =>
      onLine(
        'setStandingGift',
        line,
        { id, line, to: other, gb, when, timesACycle },
        holder =>
          holder.standingGifts.set(`${when} ${auditor.holder(other).name}`, {
            timesACycle,
            setAtMs: clock.nowMs,
          }),
      ),
  };
}
