import type { AccountTables } from './accounts';
import type { DetailTables } from './details';
import type { FileTables } from './files';
import type { GuestTables } from './guests';
import type { MailTables } from './mail';
import type { PartyTables } from './party';
import type { PassTables } from './passes';
import type { PlotTables } from './plots';
import type { ShowTables } from './shows';
import type { TalkbackTables } from './talkback';
import type { TemplateTables } from './templates';
import type { TimesheetTables } from './timesheets';
import type { TourTables } from './tours';
import type { VenueTables } from './venues';
import type { WriteTables } from './writes';
import type { ZoneTables } from './zones';

export interface Tables
  extends
    AccountTables,
    DetailTables,
    FileTables,
    GuestTables,
    MailTables,
    PartyTables,
    PassTables,
    PlotTables,
    ShowTables,
    TalkbackTables,
    TemplateTables,
    TimesheetTables,
    TourTables,
    VenueTables,
    WriteTables,
    ZoneTables {}
