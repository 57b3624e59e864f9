import { unsettledTimesOf, type SettledTimes, type UnsettledTime } from '@crew/core/time/settle';
import { useState, type ReactElement } from 'react';
import { modalsSettled } from '@/lib/helpers/modal-turns';
import { SettleSheet } from '.';

type Send<Result> = (settled: SettledTimes) => Promise<Result>;

interface Settling {
  /** Sends, asks about any times that the server wants settled, and sends again with the answers. */
  withSettling: <Result>(send: Send<Result>) => Promise<Result>;
  /** Render it inside the form or sheet that sends. */
  settleSheet: ReactElement | null;
}

interface Question {
  times: UnsettledTime[];
  answer: (settled: SettledTimes | null) => void;
}

export function useSettling(): Settling {
  const [question, setQuestion] = useState<Question | null>(null);

  async function withSettling<Result>(send: Send<Result>, settled: SettledTimes = []): Promise<Result> {
    try {
      return await send(settled);
    } catch (error) {
      const times = unsettledTimesOf(error);
      if (times.length === 0) throw error;
      const answers = await new Promise<SettledTimes | null>((answer) => setQuestion({ times, answer }));
      setQuestion(null);
      await modalsSettled();
      if (!answers) throw error;
      return withSettling(send, [...settled, ...answers]);
    }
  }

  const settleSheet = question && (
    <SettleSheet times={question.times} onSettle={question.answer} onClose={() => question.answer(null)} />
  );
  return { withSettling, settleSheet };
}
