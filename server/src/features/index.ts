import type { Context } from '../context';
import type { Api } from '../http/api';
import { serveAccounts } from './accounts/routes';
import { serveCalendarFeed } from './calendar-feed/routes';
import { serveCrew } from './crew/routes';
import { serveDetails } from './details/routes';
import { serveFiles } from './files/routes';
import { serveGuests } from './guests/routes';
import { serveLists } from './lists/routes';
import { serveMembers } from './members/routes';
import { serveNotifications } from './notifications/routes';
import { serveParty } from './party/routes';
import { servePasses } from './passes/routes';
import { servePlots } from './plots/routes';
import { serveSchedule } from './schedule/routes';
import { serveScheduleFiles } from './schedule-files/routes';
import { serveShows } from './shows/routes';
import { serveTalkback } from './talkback/routes';
import { serveTemplates } from './templates/routes';
import { serveTimesheets } from './timesheets/routes';
import { serveTours } from './tours/routes';
import { serveVenues } from './venues/routes';
import { serveZones } from './zones/routes';

const features = [
  serveAccounts,
  serveMembers,
  serveVenues,
  serveFiles,
  serveShows,
  serveSchedule,
  serveCrew,
  serveDetails,
  serveCalendarFeed,
  serveTours,
  serveParty,
  serveTemplates,
  serveScheduleFiles,
  serveLists,
  serveTalkback,
  serveNotifications,
  serveTimesheets,
  servePlots,
  serveGuests,
  servePasses,
  serveZones,
];

export function addFeatureRoutes(api: Api, context: Context): void {
  for (const serveFeature of features) serveFeature(api, context);
}
