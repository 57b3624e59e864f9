import '@/app/configure-zod';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { startCrashReports } from '@/lib/crash-reports';
import { webAppHost } from '@/lib/web-app/host';

startCrashReports();
webAppHost?.start();
registerRootComponent(App);
