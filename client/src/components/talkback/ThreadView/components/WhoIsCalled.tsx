import { mayMention, splitMentions } from '@crew/core/talkback/mentions';
import type { Mention } from '@crew/core/talkback/schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { space } from '@/constants/layout';
import { useMentionable } from '../use-mention-choices';

const labelOf = ({ kind, name }: Mention): string => (kind === 'department' ? `all of ${name}` : name);

/** Whom the text in the composer will call, by the rule that the server applies. */
export function WhoIsCalled({ text }: { text: string }): ReactElement | null {
  const mentionable = useMentionable();
  const parts = mayMention(text) ? splitMentions(text, mentionable) : [];
  const called = [...new Set(parts.flatMap(({ mentions }) => mentions))];
  const unclear = parts.find((part) => part.unclear);
  if (called.length === 0 && !unclear) return null;
  return (
    <Card style={styles.card}>
      {called.length > 0 && (
        <Label variant="meta" color="strong" role="status" numberOfLines={2}>
          Calls {called.map(labelOf).join(', ')}
        </Label>
      )}
      {unclear && (
        <Label variant="meta" color="warning" role="status">
          {unclear.text} fits several people. Add the rest of the name.
        </Label>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs, paddingHorizontal: space.gutter },
});
