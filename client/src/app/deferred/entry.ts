// Metro loads up front whatever two lazy chunks share, so all that can wait sits behind this one entry.
import '@/lib/outbox/queues';

export { AgendaPage } from '../(workspace)/agenda/page';
export { Background } from '../(workspace)/background/Background';
export { InboxPage } from '../(workspace)/inbox/page';
export { OrganisationsPage } from '../(workspace)/organisations/page';
export { PlotEditorPage } from '../(workspace)/plot-editor/page';
export { RosterPage } from '../(workspace)/roster/page';
export { SearchPage } from '../(workspace)/search/page';
export { SettingsPage } from '../(workspace)/settings/page';
export { SharePage } from '../(workspace)/share/page';
export { ShowEditorPage } from '../(workspace)/show-editor/page';
export { ShowPage } from '../(workspace)/show/page';
export { TimesheetsPage } from '../(workspace)/timesheets/page';
export { TourPage } from '../(workspace)/tour/page';
export { ToursPage } from '../(workspace)/tours/page';
export { LeftBehind } from '../(workspace)/unsent/components/LeftBehind';
export { UnsentPage } from '../(workspace)/unsent/page';
export { VenueEditorPage } from '../(workspace)/venue-editor/page';
export { VenuePage } from '../(workspace)/venue/page';
export { VenuesPage } from '../(workspace)/venues/page';
export { ZoneCheckPage } from '../(workspace)/zone-check/page';
export { warmUp } from './warm-up';
