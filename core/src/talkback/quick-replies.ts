export const QUICK_REPLIES = ['Copy', 'On my way', 'Running late', '👍'] as const;
export type QuickReply = (typeof QUICK_REPLIES)[number];

/** The quick replies that the Crew tab shows beside a name. */
export const ARRIVAL_REPLIES: readonly string[] = ['On my way', 'Running late'] satisfies QuickReply[];
