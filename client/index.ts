import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { syncInBackground } from '@/app/background-sync';
import { startApp } from '@/app/start';
import { startCrashReports } from '@/lib/device/crash-reports';
import { webAppHost } from '@/lib/device/web-app/host';

startCrashReports();
webAppHost?.start();
syncInBackground();
// Storage answers while React draws its first frame.
void startApp();
registerRootComponent(App);
