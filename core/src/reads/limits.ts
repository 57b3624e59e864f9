export const PAGE_LIMIT = 200;
export const READS_PER_CALL = 250;
