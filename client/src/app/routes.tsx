import type { ComponentType } from 'react';
import type { IconName } from '@/components/Icon';
import { useHasPass, useIsManager } from '@/lib/session';
import { ShowsPage } from './(workspace)/shows/page';
import { deferred } from './deferred';
import type { ScreenProps, WorkspaceParams } from './params';

export type RouteName = keyof WorkspaceParams;

interface Route<Name extends RouteName> {
  path: string;
  title: string;
  page: ComponentType<ScreenProps<Name>>;
  /** A screen is either an entry of the drawer, with an icon, or lies under one. */
  icon?: IconName;
  under?: RouteName;
  managersOnly?: true;
  /** Closed to someone with a day pass. */
  rosterOnly?: true;
}

/** Every signed-in screen. The drawer lists those with an icon, in this order. */
// prettier-ignore
export const ROUTES: { [Name in RouteName]: Route<Name> } = {
  Shows: { path: 'shows', title: 'Shows', page: ShowsPage, icon: 'calendar' },
  NewShow: { path: 'shows/new', title: 'New show', page: deferred('ShowEditorPage'), under: 'Shows', managersOnly: true },
  EditShow: { path: 'shows/:showId/edit', title: 'Edit show', page: deferred('ShowEditorPage'), under: 'Shows', managersOnly: true },
  Desk: { path: 'shows/:showId/desk', title: 'Desk mode', page: deferred('DeskPage'), under: 'Shows' },
  Show: { path: 'shows/:showId/:tab?', title: 'Show', page: deferred('ShowPage'), under: 'Shows' },
  Plot: { path: 'shows/:showId/plots/:plotId', title: 'Stage plot', page: deferred('PlotEditorPage'), under: 'Shows' },
  ZoneCheck: { path: 'check-times', title: 'Check times', page: deferred('ZoneCheckPage'), under: 'Shows', managersOnly: true },
  Share: { path: 'share', title: 'Share into a show', page: deferred('SharePage'), under: 'Shows' },

  Inbox: { path: 'talkback', title: 'Talkback', page: deferred('InboxPage'), icon: 'message-square' },
  Thread: { path: 'threads/:threadId', title: 'Talkback', page: deferred('ThreadPage'), under: 'Inbox' },
  Search: { path: 'talkback/search', title: 'Search talkback', page: deferred('SearchPage'), under: 'Inbox' },

  Agenda: { path: 'agenda', title: 'Agenda', page: deferred('AgendaPage'), icon: 'columns', rosterOnly: true },
  Tours: { path: 'tours', title: 'Tours', page: deferred('ToursPage'), icon: 'truck', managersOnly: true },
  Tour: { path: 'tours/:tourId', title: 'Tour', page: deferred('TourPage'), under: 'Tours' },

  Venues: { path: 'venues', title: 'Venues', page: deferred('VenuesPage'), icon: 'map-pin', rosterOnly: true },
  NewVenue: { path: 'venues/new', title: 'New venue', page: deferred('VenueEditorPage'), under: 'Venues', managersOnly: true },
  EditVenue: { path: 'venues/:venueId/edit', title: 'Edit venue', page: deferred('VenueEditorPage'), under: 'Venues', managersOnly: true },
  Venue: { path: 'venues/:venueId', title: 'Venue', page: deferred('VenuePage'), under: 'Venues' },

  Timesheets: { path: 'timesheets', title: 'Timesheets', page: deferred('TimesheetsPage'), icon: 'clock' },
  Roster: { path: 'roster', title: 'Roster', page: deferred('RosterPage'), icon: 'users', managersOnly: true },

  Unsent: { path: 'unsent', title: 'Unsent', page: deferred('UnsentPage'), icon: 'upload-cloud' },
  Settings: { path: 'settings', title: 'Settings', page: deferred('SettingsPage'), icon: 'settings' },
  Organisations: { path: 'organisations', title: 'Organisations', page: deferred('OrganisationsPage'), under: 'Settings', rosterOnly: true },
};

/** The screens that the person signed in may open. */
export function useRouteNames(): RouteName[] {
  const [manager, hasPass] = [useIsManager(), useHasPass()];
  return (Object.keys(ROUTES) as RouteName[]).filter(
    (name) => (manager || !ROUTES[name].managersOnly) && !(hasPass && ROUTES[name].rosterOnly),
  );
}
