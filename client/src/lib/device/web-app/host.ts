import type { WebAppHost } from './store';

export const webAppHost: WebAppHost | undefined = undefined;
