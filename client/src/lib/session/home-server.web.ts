export const HOME_SERVER: string | undefined = window.location.origin;
