/** Fetches a file that the server makes for this member, and hands it to the share sheet or saves it. */
export type ShareFile = (address: string, file: { name: string; mimeType: string }) => Promise<void>;
