/** How many notifications a device is given on reconnecting, and may acknowledge at once. */
export const MISSED_LIMIT = 200;
