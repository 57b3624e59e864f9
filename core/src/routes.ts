// Only types, so that calling a route brings none of its schemas into the app.
import type { accountRoutes } from './accounts/routes';
import type { crewRoutes } from './crew/routes';
import type { detailRoutes } from './details/routes';
import type { fileRoutes } from './files/routes';
import type { guestLinkRoutes, guestRoutes } from './guests/routes';
import type { healthRoutes } from './health';
import type { mailRoutes } from './mail/routes';
import type { memberRoutes } from './members/routes';
import type { partyRoutes } from './party/routes';
import type { passRoutes } from './passes/routes';
import type { plotRoutes } from './plots/routes';
import type { confirmLinkRoutes, reachRoutes } from './reach/routes';
import type { readRoutes } from './reads/routes';
import type { calendarFeedRoutes } from './schedule/calendar-routes';
import type { scheduleRoutes } from './schedule/routes';
import type { scheduleFileRoutes } from './schedule-files/routes';
import type { showRoutes } from './shows/routes';
import type { listRoutes } from './tables/list-routes';
import type { inboxRoutes } from './talkback/inbox-routes';
import type { messageRoutes } from './talkback/message-routes';
import type { threadRoutes } from './talkback/thread-routes';
import type { templateRoutes } from './templates/routes';
import type { zoneRoutes } from './time/routes';
import type { timesheetRoutes } from './timesheets/routes';
import type { tourRoutes } from './tours/routes';
import type { venueRoutes } from './venues/routes';

/** Every route of the API, by its name. */
export type Routes = typeof accountRoutes &
  typeof calendarFeedRoutes &
  typeof confirmLinkRoutes &
  typeof crewRoutes &
  typeof detailRoutes &
  typeof fileRoutes &
  typeof guestLinkRoutes &
  typeof guestRoutes &
  typeof healthRoutes &
  typeof inboxRoutes &
  typeof listRoutes &
  typeof mailRoutes &
  typeof memberRoutes &
  typeof messageRoutes &
  typeof partyRoutes &
  typeof passRoutes &
  typeof plotRoutes &
  typeof reachRoutes &
  typeof readRoutes &
  typeof scheduleRoutes &
  typeof scheduleFileRoutes &
  typeof showRoutes &
  typeof templateRoutes &
  typeof threadRoutes &
  typeof timesheetRoutes &
  typeof tourRoutes &
  typeof venueRoutes &
  typeof zoneRoutes;
