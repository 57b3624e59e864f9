/** Where a device keeps its token. A day pass's page puts one there for the web app to find. */
export const TOKEN_KEY = 'crew-manager.token';
