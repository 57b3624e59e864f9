import { EXCERPT_LIMIT } from '@crew/core/talkback/rules';
import { indexWords, searchWords } from '@crew/core/talkback/search-words';
import type { ReactElement } from 'react';
import { Label } from '@/components/Label';
import { useColors } from '@/constants/theme';

/** How many words and gaps lead up to the first match. */
const LEAD_IN = 12;

/** The part of a text around the first word found, with the words found picked out. */
export function Matches({ text, search }: { text: string; search: string }): ReactElement {
  const { warningTint } = useColors();
  const sought = searchWords(search);
  const holds = (part: string): boolean =>
    indexWords(part).some((word) => sought.some((start) => word.startsWith(start)));
  const pieces = text.replace(/\s+/g, ' ').split(/( )/);
  // "sm58" is found in "SM 58", though in neither half of it.
  const startsPair = (at: number): boolean => {
    const pair = pieces.slice(at, at + 3);
    return at >= 0 && pair.length === 3 && holds(pair.join('')) && !pair.some(holds);
  };
  const matches = (piece: string, at: number): boolean =>
    piece !== ' ' && (holds(piece) || startsPair(at) || startsPair(at - 2));
  const from = Math.max(0, pieces.findIndex(matches) - LEAD_IN);
  return (
    <>
      {from > 0 && '…'}
      {pieces.slice(from, from + EXCERPT_LIMIT).map((piece, index) =>
        matches(piece, from + index) ? (
          <Label key={index} color="warning" bold style={{ backgroundColor: warningTint }}>
            {piece}
          </Label>
        ) : (
          piece
        ),
      )}
    </>
  );
}
