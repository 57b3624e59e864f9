import { describeMailProblems, stopsAllMail } from '@crew/core/mail/problems';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { useIsManager } from '@/lib/session';
import { useInstallation } from '@/lib/session/account';
import { mailProblemsQuery } from '@/lib/subjects/mail-problems';

/** Tells production managers that mail is failing. `byPerson` adds the problems of single mailboxes. */
export function MailNotice({ byPerson = false }: { byPerson?: boolean }): ReactElement | null {
  return useIsManager() ? <Problems byPerson={byPerson} /> : null;
}

function Problems({ byPerson }: { byPerson: boolean }): ReactElement {
  const { data: problems = [] } = useQuery({
    ...mailProblemsQuery,
    enabled: useInstallation()?.mailConfigured === true,
  });
  const shown = problems.filter(({ kind }) => byPerson || stopsAllMail(kind));
  return (
    <>
      {describeMailProblems(shown).map((message) => (
        <Banner key={message} icon="mail" message={message} />
      ))}
    </>
  );
}
