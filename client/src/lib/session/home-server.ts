/** A device has no server of its own: unless the build names one, Sign in asks for it. */
export const HOME_SERVER: string | undefined = undefined;
