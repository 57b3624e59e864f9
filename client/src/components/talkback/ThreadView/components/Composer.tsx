import type { Mention } from '@crew/core/talkback/schemas';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { Banner } from '@/components/Banner';
import { Box } from '@/components/Box';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { space, useBreakpoints } from '@/constants/layout';
import { messageOf } from '@/lib/helpers/overlays';
import { useIsManager } from '@/lib/session';
import { useDraft, type Intent } from '@/lib/subjects/talkback/drafts';
import type { LiveThread } from '@/lib/subjects/talkback/live-thread';
import { sendMessage } from '@/lib/subjects/talkback/outgoing';
import { useThreadTools } from '../context';
import { isSendKey } from '../enter-key';
import { useMentionChoices } from '../use-mention-choices';
import { AnnouncingBar } from './AnnouncingBar';
import { GrowingInput } from './GrowingInput';
import { ReplyBar } from './ReplyBar';
import { WhoIsCalled } from './WhoIsCalled';

const MENTION_ICONS = { everyone: 'radio', department: 'users', member: 'user' } as const;

interface Props {
  live: LiveThread;
  intent: Intent;
  onIntent: (change: Intent) => void;
  /** Counts the times that Reply was chosen, each of which moves the focus here. */
  repliesBegun: number;
  /** There is room for only one line about mentions. */
  short: boolean;
  onAttach: () => void;
  onSent: () => void;
  /** Told whether there is text in the box. */
  onTyped: (typed: boolean) => void;
}

export const Composer = memo(function Composer({
  live,
  intent,
  onIntent,
  repliesBegun,
  short,
  onAttach,
  onSent,
  onTyped,
}: Props): ReactElement {
  const { threadId, showId } = useThreadTools().description;
  const manager = useIsManager();
  const invitation = (useBreakpoints().cramped && manager) || !showId ? 'Message' : 'Message the crew';
  const input = useRef<TextInput>(null);
  const [text, setText] = useDraft(threadId);
  const [caret, setCaret] = useState(0);
  const { announcing = false, replyTo } = intent;
  const [problem, setProblem] = useState<string>();
  const { choices, complete } = useMentionChoices(text.slice(0, caret));
  const blank = text.trim() === '';

  useEffect(() => onTyped(!blank), [onTyped, blank]);

  useEffect(() => {
    if (repliesBegun === 0) return;
    // After the closing menu has handed the focus back to its button.
    const frame = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [repliesBegun]);

  function type(typed: string): void {
    setCaret(Math.max(0, caret + typed.length - text.length));
    setText(typed);
    setProblem(undefined);
  }

  function mention(choice: Mention): void {
    type(complete(choice) + text.slice(caret));
    input.current?.focus();
  }

  async function send(): Promise<void> {
    if (blank) return;
    try {
      const stored = sendMessage(threadId, {
        kind: announcing ? 'announcement' : 'text',
        body: text,
        to: intent.to,
        answers: intent.answers,
        replyTo,
      });
      type('');
      onIntent({ announcing: false, replyTo: undefined });
      onSent();
      input.current?.focus();
      await stored;
    } catch (error) {
      setText(text);
      onIntent(intent);
      setProblem(messageOf(error));
    }
  }

  function onKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event)) return;
    event.preventDefault();
    if (choices[0]) mention(choices[0]);
    else void send();
  }

  return (
    <Box style={styles.composer}>
      {choices.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.choices}>
          {choices.map((choice) => (
            <Chip
              key={choice.memberId ?? `${choice.kind} ${choice.name}`}
              icon={MENTION_ICONS[choice.kind]}
              label={choice.name}
              onPress={() => mention(choice)}
            />
          ))}
        </ScrollView>
      )}
      {problem && <Banner tone="danger" message={problem} />}
      {announcing && (
        <AnnouncingBar intent={intent} onIntent={onIntent} onQuestion={blank ? type : undefined} />
      )}
      {replyTo && (
        <ReplyBar live={live} replyTo={replyTo} onCancel={() => onIntent({ replyTo: undefined })} />
      )}
      {!(short && choices.length > 0) && <WhoIsCalled text={text} />}
      <Row style={styles.entry}>
        <IconButton icon="paperclip" label="Attach a file or photo" variant="secondary" onPress={onAttach} />
        <GrowingInput
          ref={input}
          aria-label="Message"
          placeholder={announcing ? 'Announce' : invitation}
          value={text}
          invalid={problem !== undefined}
          onChangeText={type}
          onKeyPress={onKeyPress}
          onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
        />
        {(manager || announcing) && (
          <IconButton
            icon="volume-2"
            label={announcing ? 'Make it a plain message' : 'Make it an announcement'}
            variant={announcing ? 'primary' : 'secondary'}
            onPress={() => onIntent({ announcing: !announcing })}
          />
        )}
        <IconButton
          icon="send"
          label="Send"
          variant="primary"
          onPress={blank ? () => input.current?.focus() : send}
        />
      </Row>
    </Box>
  );
});

const styles = StyleSheet.create({
  composer: { gap: space.sm },
  choices: { gap: 6 },
  entry: { alignItems: 'flex-end', gap: 6 },
});
