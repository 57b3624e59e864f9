import type { Context } from '../context';
import type { Api } from '../http/api';
import { accountRoutes } from './accounts/routes';
import { calendarFeedRoutes } from './calendar-feed/routes';
import { crewRoutes } from './crew/routes';
import { fileRoutes } from './files/routes';
import { memberRoutes } from './members/routes';
import { notificationRoutes } from './notifications/routes';
import { plotRoutes } from './plots/routes';
import { scheduleRoutes } from './schedule/routes';
import { sheetRoutes } from './sheets/routes';
import { showRoutes } from './shows/routes';
import { talkbackRoutes } from './talkback/routes';
import { templateRoutes } from './templates/routes';
import { timesheetRoutes } from './timesheets/routes';
import { tourRoutes } from './tours/routes';
import { venueRoutes } from './venues/routes';
import { zoneRoutes } from './zones/routes';

const features = [
  accountRoutes,
  memberRoutes,
  venueRoutes,
  fileRoutes,
  showRoutes,
  scheduleRoutes,
  crewRoutes,
  calendarFeedRoutes,
  tourRoutes,
  templateRoutes,
  sheetRoutes,
  talkbackRoutes,
  notificationRoutes,
  timesheetRoutes,
  plotRoutes,
  zoneRoutes,
];

export function addFeatureRoutes(api: Api, context: Context): void {
  for (const addRoutes of features) addRoutes(api, context);
}
