export type TalkbackTables = Record<never, never>;
