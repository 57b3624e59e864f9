import type { Migration } from 'kysely';
import * as accounts from './001-accounts';
import * as venues from './002-venues';
import * as tours from './003-tours';
import * as shows from './004-shows';
import * as venueNotes from './005-venue-notes';
import * as files from './006-files';
import * as talkback from './007-talkback';
import * as templates from './008-templates';
import * as timesheets from './009-timesheets';
import * as plots from './010-plots';
import * as zoneRules from './011-zone-rules';
import * as uploads from './012-uploads';
import * as workedDays from './013-worked-days';
import * as mailProblems from './014-mail-problems';
import * as accountSafety from './015-accounts';
import * as threadKinds from './016-thread-kinds';
import * as writes from './017-writes';
import * as storedOverlaps from './018-stored-overlaps';
import * as deletedOrganisations from './019-deleted-organisations';
import * as days from './020-days';
import * as journeys from './021-journeys';
import * as party from './022-party';
import * as staysAndTourFiles from './023-stays-and-tour-files';
import * as realTimes from './024-real-times';
import * as mailByThread from './025-mail-by-thread';
import * as checks from './026-checks';
import * as deliveries from './027-deliveries';
import * as joinedWords from './028-joined-words';
import * as groupThreads from './029-group-threads';
import * as guestLinks from './030-guest-links';
import * as listedPhones from './031-listed-phones';
import * as dayPasses from './032-day-passes';
import * as timeRules from './033-time-rules';
import * as plotLists from './034-plot-lists';
import * as movedCallsAndPreviews from './035-moved-calls-and-previews';

/** In order. A released migration never changes: a new format is a new entry. */
export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-venues': venues,
  '003-tours': tours,
  '004-shows': shows,
  '005-venue-notes': venueNotes,
  '006-files': files,
  '007-talkback': talkback,
  '008-templates': templates,
  '009-timesheets': timesheets,
  '010-plots': plots,
  '011-zone-rules': zoneRules,
  '012-uploads': uploads,
  '013-worked-days': workedDays,
  '014-mail-problems': mailProblems,
  '015-accounts': accountSafety,
  '016-thread-kinds': threadKinds,
  '017-writes': writes,
  '018-stored-overlaps': storedOverlaps,
  '019-deleted-organisations': deletedOrganisations,
  '020-days': days,
  '021-journeys': journeys,
  '022-party': party,
  '023-stays-and-tour-files': staysAndTourFiles,
  '024-real-times': realTimes,
  '025-mail-by-thread': mailByThread,
  '026-checks': checks,
  '027-deliveries': deliveries,
  '028-joined-words': joinedWords,
  '029-group-threads': groupThreads,
  '030-guest-links': guestLinks,
  '031-listed-phones': listedPhones,
  '032-day-passes': dayPasses,
  '033-time-rules': timeRules,
  '034-plot-lists': plotLists,
  '035-moved-calls-and-previews': movedCallsAndPreviews,
};
