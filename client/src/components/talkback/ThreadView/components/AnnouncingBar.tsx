import { READY_MADE_CHECKS } from '@crew/core/talkback/checks';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import type { Intent } from '@/lib/subjects/talkback/drafts';
import { useAddresseeNames } from '../use-people';
import { useThreadTools } from '../context';
import { AddresseesSheet } from './AddresseesSheet';
import { AnswersSheet } from './AnswersSheet';

interface Props {
  intent: Intent;
  onIntent: (change: Intent) => void;
  /** Left out once something is typed, which a ready-made check would replace. */
  onQuestion?: (text: string) => void;
}

/** Says whom the announcement being written will ask, and for what, and changes both. */
export function AnnouncingBar({ intent: { to, answers }, onIntent, onQuestion }: Props): ReactElement {
  const [open, setOpen] = useState<'to' | 'answers'>();
  const { confirmers } = useThreadTools().description;
  const names = useAddresseeNames(to);
  const close = (): void => setOpen(undefined);
  const task = answers ? `answer ${answers.join(' / ')}` : 'confirm';
  const request = names
    ? `asks ${names} to ${task}. All here can read it`
    : `everyone ${confirmers} is asked to ${task}`;
  return (
    <>
      <Banner icon="volume-2" message={`${answers ? 'Check' : 'Announcement'}: ${request}`} />
      <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.chips}>
        <Chip icon="users" label={to ? 'Change who' : 'Choose who'} onPress={() => setOpen('to')} />
        {onQuestion &&
          READY_MADE_CHECKS.map((check) => (
            <Chip
              key={check.body}
              label={check.body}
              onPress={() => {
                onQuestion(check.body);
                onIntent({ answers: check.answers });
              }}
            />
          ))}
        <Chip
          icon="check-square"
          label={answers ? 'Change answers' : 'Add answers'}
          onPress={() => setOpen('answers')}
        />
      </ScrollView>
      {open === 'to' && (
        <AddresseesSheet to={to} onChange={(chosen) => onIntent({ to: chosen })} onClose={close} />
      )}
      {open === 'answers' && (
        <AnswersSheet answers={answers} onChange={(typed) => onIntent({ answers: typed })} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { gap: 6 } });
