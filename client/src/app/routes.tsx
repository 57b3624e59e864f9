import type { ComponentType } from 'react';
import type { IconName } from '@/components/Icon';
import { useHasPass, useIsManager } from '@/lib/session';
import { ShowsPage } from './(workspace)/shows/page';
import { deferred } from './deferred';
import { entryCode } from './deferred/code';
import { extrasCode } from './deferred/extras-code';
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
  NewShow: { path: 'shows/new', title: 'New show', page: deferred(extrasCode, 'ShowEditorPage'), under: 'Shows', managersOnly: true },
  EditShow: { path: 'shows/:showId/edit', title: 'Edit show', page: deferred(extrasCode, 'ShowEditorPage'), under: 'Shows', managersOnly: true },
  Desk: { path: 'shows/:showId/desk', title: 'Desk mode', page: deferred(extrasCode, 'DeskPage'), under: 'Shows' },
  Show: { path: 'shows/:showId/:tab?', title: 'Show', page: deferred(entryCode, 'ShowPage'), under: 'Shows' },
  Plot: { path: 'shows/:showId/plots/:plotId', title: 'Stage plot', page: deferred(entryCode, 'PlotEditorPage'), under: 'Shows' },
  ZoneCheck: { path: 'check-times', title: 'Check times', page: deferred(extrasCode, 'ZoneCheckPage'), under: 'Shows', managersOnly: true },
  Share: { path: 'share', title: 'Share into a show', page: deferred(entryCode, 'SharePage'), under: 'Shows' },

  Inbox: { path: 'talkback', title: 'Talkback', page: deferred(entryCode, 'InboxPage'), icon: 'message-square' },
  Thread: { path: 'threads/:threadId', title: 'Talkback', page: deferred(entryCode, 'ThreadPage'), under: 'Inbox' },
  Search: { path: 'talkback/search', title: 'Search talkback', page: deferred(entryCode, 'SearchPage'), under: 'Inbox' },

  Agenda: { path: 'agenda', title: 'Agenda', page: deferred(extrasCode, 'AgendaPage'), icon: 'columns', rosterOnly: true },
  Tours: { path: 'tours', title: 'Tours', page: deferred(extrasCode, 'ToursPage'), icon: 'truck', managersOnly: true },
  Tour: { path: 'tours/:tourId', title: 'Tour', page: deferred(extrasCode, 'TourPage'), under: 'Tours' },

  Venues: { path: 'venues', title: 'Venues', page: deferred(entryCode, 'VenuesPage'), icon: 'map-pin', rosterOnly: true },
  NewVenue: { path: 'venues/new', title: 'New venue', page: deferred(extrasCode, 'VenueEditorPage'), under: 'Venues', managersOnly: true },
  EditVenue: { path: 'venues/:venueId/edit', title: 'Edit venue', page: deferred(extrasCode, 'VenueEditorPage'), under: 'Venues', managersOnly: true },
  Venue: { path: 'venues/:venueId', title: 'Venue', page: deferred(entryCode, 'VenuePage'), under: 'Venues' },

  Timesheets: { path: 'timesheets', title: 'Timesheets', page: deferred(entryCode, 'TimesheetsPage'), icon: 'clock' },
  Roster: { path: 'roster', title: 'Roster', page: deferred(extrasCode, 'RosterPage'), icon: 'users', managersOnly: true },

  Unsent: { path: 'unsent', title: 'Unsent', page: deferred(entryCode, 'UnsentPage'), icon: 'upload-cloud' },
  Settings: { path: 'settings', title: 'Settings', page: deferred(entryCode, 'SettingsPage'), icon: 'settings' },
  Organisations: { path: 'organisations', title: 'Organisations', page: deferred(entryCode, 'OrganisationsPage'), under: 'Settings', rosterOnly: true },
};

/** The screens that the person signed in may open. */
export function useRouteNames(): RouteName[] {
  const [manager, hasPass] = [useIsManager(), useHasPass()];
  return (Object.keys(ROUTES) as RouteName[]).filter(
    (name) => (manager || !ROUTES[name].managersOnly) && !(hasPass && ROUTES[name].rosterOnly),
  );
}
