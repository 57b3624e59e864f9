import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { syncInBackground } from '@/app/background-sync';
import { entryCode } from '@/app/deferred/code';
import { startApp } from '@/app/start';
import { startCrashReports } from '@/lib/device/crash-reports';
import { webAppHost } from '@/lib/device/web-app/host';
import { followZoneRules } from '@/lib/sync/zone-rules';

startCrashReports(entryCode.load);
webAppHost?.start();
syncInBackground();
// Storage answers while React draws its first frame.
void startApp();
void followZoneRules();
registerRootComponent(App);
