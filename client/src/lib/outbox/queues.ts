// Every module that defines a queue. What was queued before a restart is sent without its screen being opened.
import '@/lib/talkback/outgoing';
import '@/lib/timesheets/queue';
import '@/lib/uploads';
