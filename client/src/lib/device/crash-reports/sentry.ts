import { init } from '@sentry/react-native';

import { anonymise } from './anonymise';

export { captureException } from '@sentry/react-native';

export function start(dsn: string): void {
  init({
    dsn,
    beforeSend: anonymise,
    // A native crash is sent without passing beforeSend, so nothing personal may be collected at all.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
  });
}
