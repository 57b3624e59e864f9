import type { Home } from '@crew/core/tours/homes';

export interface GuestTables {
  guestLinks: Home & {
    id: string;
    orgId: string;
    /** Kept as it is, like an invite's code, so that a manager can show the link again. */
    secret: string;
    /** JSON: GuestChoices */
    choices: string;
    createdAt: string;
    lastOpenedAt: string | null;
    /** Set for a preview: the manager who is looking. It is not listed, and soon ends. */
    previewerId: string | null;
  };
}
