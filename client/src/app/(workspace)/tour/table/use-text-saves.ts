import { useState } from 'react';
import { useUnsavedChanges } from '@/lib/helpers/leave-guard';
import type { TextCell, TextPart } from './text-cells';

export interface TextSave {
  dayId: string;
  part: TextPart;
  text: string;
  /** Why it was not saved. Without one it is on its way. */
  failure?: string;
}

interface TextSaves {
  saves: TextSave[];
  start: (save: TextSave, cell: TextCell) => void;
  drop: (save: TextSave) => void;
}

/** Typing goes on to the next cell while one is saved. What fails is kept until it is opened again. */
export function useTextSaves(): TextSaves {
  const [saves, setSaves] = useState<TextSave[]>([]);
  useUnsavedChanges(
    saves.some(({ failure }) => failure),
    { title: 'The tour' },
  );
  const drop = (save: TextSave): void => setSaves((all) => all.filter((each) => each !== save));

  function start(save: TextSave, cell: TextCell): void {
    setSaves((all) => [...all, save]);
    cell.save(save.text).then(
      () => drop(save),
      ({ message }: Error) =>
        setSaves((all) => all.map((each) => (each === save ? { ...save, failure: message } : each))),
    );
  }

  return { saves, start, drop };
}
