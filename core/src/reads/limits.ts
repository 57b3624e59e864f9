export const READS_PER_CALL = 250;
