import type { Show } from '@crew/core/shows/schemas';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ShowTab = 'schedule' | 'crew' | 'talkback' | 'files' | 'plots' | 'venue-notes';

/** Every signed-in screen and what it is opened with. */
export type WorkspaceParams = {
  Shows: undefined;
  NewShow: { tourId?: string; date?: string } | undefined;
  EditShow: { showId: string };
  Show: { showId: string; tab?: ShowTab; messageId?: string };
  Desk: { showId: string };
  ZoneCheck: undefined;
  Agenda: undefined;
  Tours: undefined;
  Tour: { tourId: string };
  Inbox: undefined;
  Thread: { threadId: string; messageId?: string };
  Search: { showId?: string; threadId?: string } | undefined;
  Venues: undefined;
  Venue: { venueId: string };
  NewVenue: undefined;
  EditVenue: { venueId: string };
  Plot: { showId: string; plotId: string };
  Timesheets: undefined;
  Share: undefined;
  Roster: undefined;
  Unsent: undefined;
  Settings: undefined;
  Organisations: undefined;
};

/** The screens before the workspace. */
export type AuthParams = {
  SignIn: undefined;
  SignUp: undefined;
  Name: undefined;
  NewPassword: undefined;
  Welcome: undefined;
};

export type ScreenProps<Name extends keyof WorkspaceParams> = NativeStackScreenProps<WorkspaceParams, Name>;

export interface ShowTabProps {
  show: Show;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends WorkspaceParams, AuthParams {}
  }
}
