import { conflictingRecord } from '@crew/core/refusal';
import { useState, type ReactElement } from 'react';
import { modalsSettled } from '@/lib/helpers/modal-turns';
import { ConflictSheet, type Conflict } from '.';
import { editAfter, type Dispute, type Side } from './disputes';

interface Attempt<Saved, Edit, Result> {
  edit: Edit;
  /** The record that the edit was made from. */
  base: Saved;
  send: (edit: Edit, base: Saved) => Promise<Result>;
  compare: (edit: Edit, base: Saved, theirs: Saved) => Dispute<Edit>[];
}

interface ConflictChoice {
  /** Sends, asks about what someone else has changed too, and sends what was chosen. */
  withChoice: <Saved, Edit extends object, Result>(attempt: Attempt<Saved, Edit, Result>) => Promise<Result>;
  /** Render it inside the form or sheet that sends. */
  conflictSheet: ReactElement | null;
}

interface Question extends Pick<Conflict, 'disputes'> {
  answer: (sides: Side[] | null) => void;
}

export function useConflictChoice(title: string): ConflictChoice {
  const [question, setQuestion] = useState<Question | null>(null);

  async function withChoice<Saved, Edit extends object, Result>(
    attempt: Attempt<Saved, Edit, Result>,
  ): Promise<Result> {
    const { edit, base, send, compare } = attempt;
    try {
      return await send(edit, base);
    } catch (error) {
      const theirs = conflictingRecord<Saved>(error);
      const disputes = theirs ? compare(edit, base, theirs) : [];
      if (!theirs || disputes.length === 0) throw error;
      const sides = await new Promise<Side[] | null>((answer) => setQuestion({ disputes, answer }));
      setQuestion(null);
      await modalsSettled();
      if (!sides) throw error;
      return withChoice({ ...attempt, edit: editAfter(edit, disputes, sides), base: theirs });
    }
  }

  const conflictSheet = question && (
    <ConflictSheet
      title={title}
      disputes={question.disputes}
      onChoose={question.answer}
      onClose={() => question.answer(null)}
    />
  );
  return { withChoice, conflictSheet };
}
