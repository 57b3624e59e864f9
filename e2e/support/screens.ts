import type { Step } from './steps';

/** Each sheet, menu or other state of a screen, and the steps that lead to it. */
type States = Record<string, Step[]>;

interface Screen {
  /** Its `:names` are filled from the sample tour. */
  path: string;
  /** Some text that is there once the sample has loaded. */
  shows: string;
  managersOnly?: true;
  pm?: States;
  crew?: States;
}

const SCHEDULE_MENU = 'More for the schedule';
const PASTED: Step[] = [
  SCHEDULE_MENU,
  'Paste or import',
  ['Schedule text', '7am Breakfast\n8:30am Load In\n7pm Doors\n99:99 Fireworks\n1am Bus call'],
  'Preview',
];
const LONG_PUSH: Step[] = ['Push', 'All stages', 'Another amount', ['Minutes', '300']];

/** Every screen inside an organisation. A state that is not a sheet stays, so it comes last. */
export const SCREENS: Record<string, Screen> = {
  shows: {
    path: '/shows',
    shows: 'The Foundry',
    pm: { account: ['Account'], past: ['Past'] },
    crew: { drawer: ['Menu'] },
  },
  'new-show': {
    path: '/shows/new',
    shows: 'Status',
    managersOnly: true,
    pm: {
      venues: [/^Venue:/],
      'new-venue': [/^Venue:/, 'New venue', ['City', 'Chicago']],
      zones: [/^Venue:/, 'New venue', /^Time zone:/],
      calendar: ['Show calendar'],
    },
  },
  'edit-show': {
    path: '/shows/:show/edit',
    shows: 'Status',
    managersOnly: true,
    // The clocks go forward that night, past the sample's bus call.
    pm: { settle: [['Date', '2027-03-13'], 'Save', 'Another time'] },
  },
  schedule: {
    path: '/shows/:show/schedule',
    shows: 'Load In',
    pm: {
      item: [/^Load In/],
      'real-times': [/^Load In/, 'Type the times'],
      edit: [/change the time of Load In/],
      new: ['Add item', 'Pick a time'],
      audience: ['Add item', 'Department or person'],
      push: ['Push', '20 minutes later'],
      rest: [...LONG_PUSH, 'Who'],
      overtime: [...LONG_PUSH, 'Details'],
      menu: [SCHEDULE_MENU],
      paste: [SCHEDULE_MENU, 'Paste or import'],
      review: PASTED,
      row: [...PASTED, /Breakfast New/],
      'import-detail': [
        ...PASTED.slice(0, 2),
        ['Schedule text', 'Parking: Dock Street'],
        'Preview',
        /Dock Street/,
      ],
      columns: [...PASTED.slice(0, 2), ['Schedule text', 'Time,Item\n7:00,Doors'], 'Preview', /^Item Doors/],
      template: [SCHEDULE_MENU, 'Apply a template'],
      views: [SCHEDULE_MENU, 'Who has seen it'],
      history: [SCHEDULE_MENU, 'History'],
      details: [/^Details/],
      'new-detail': [/^Details/, 'Add detail'],
      'edit-detail': [/^Details/, 'Edit Hotel'],
      'last-visit': [/^Details/, 'Choose'],
      'day-sheet': ['Day sheet'],
      'show-menu': ['Show menu'],
      'guest-links': ['Show menu', 'Guest links'],
      'guest-link': ['Show menu', 'Guest links', /^Promoter/],
      'guest-link-form': ['Show menu', 'Guest links', 'New link'],
      duplicate: ['Show menu', 'Duplicate'],
      'save-template': ['Show menu', 'Save as template'],
      cancel: ['Show menu', 'Cancel show'],
    },
    crew: { item: [/^8:00 AM Load In/], details: [/^Details/], changes: ['See them'] },
  },
  crew: {
    path: '/shows/:show/crew',
    shows: 'Ines Duarte',
    pm: {
      call: [/AM Ines Duarte/],
      'day-pass': ['Day pass'],
      headcount: ['Day pass', 'Add a headcount call'],
      holder: ['Day pass', /^\(Local\) Max/],
      assign: ['Assign crew'],
      'assign-call': ['Assign crew', /^Pat Morgan/, /^Next/],
    },
  },
  talkback: {
    path: '/shows/:show/talkback',
    shows: 'Buses leave',
    pm: {
      confirmations: [/confirmed$/],
      actions: ['Message actions'],
      reach: [{ menuOf: 'Bus call moved' }, 'Who was reached'],
      pins: ['Show all pins'],
      pin: ['Show all pins', 'Read all'],
      addressees: ['Make it an announcement', 'Choose who'],
      answers: ['Add answers'],
    },
  },
  files: {
    path: '/shows/:show/files',
    shows: 'Input list v3.csv',
    pm: {
      text: [/^Input list/],
      image: [/^Dock door/],
      pdf: [/^Rider/],
      'no-preview': [/^Main hang/],
      upload: ['Upload'],
    },
  },
  desk: { path: '/shows/:show/desk', shows: 'Desk mode' },
  plots: { path: '/shows/:show/plots', shows: 'Headliner', pm: { new: ['New plot'] } },
  plot: {
    path: '/shows/:show/plots/:plot',
    shows: 'Drums',
    pm: {
      menu: ['Plot menu'],
      stage: [/^Stage: 12/],
      shape: ['Previous shape'],
      rider: [
        'Inputs',
        'Paste a list',
        ['Lines from the rider', 'Ch, Source, Mic, Box\n1, Kick, D6, A1'],
        'Preview',
        { until: 'Left out' },
      ],
      line: ['Edit channel 1'],
    },
  },
  'venue-notes': {
    path: '/shows/:show/venue-notes',
    shows: 'No signal below the stage',
    crew: { new: ['Add note'] },
  },
  'work-day': {
    path: '/shows/:day/schedule',
    shows: 'Lobby call',
    managersOnly: true,
    pm: { menu: ['Day menu'] },
  },
  'edit-day': { path: '/shows/:day/edit', shows: 'Kind of day', managersOnly: true },
  inbox: { path: '/talkback', shows: 'Harbour Hall', crew: { new: ['New message'] } },
  group: {
    path: '/threads/:group',
    shows: 'Leaving at two',
    pm: { people: ['People'], newcomers: ['People', 'Add people'], rename: ['Thread menu', 'Rename group'] },
  },
  'tour-thread': {
    path: '/threads/:tourThread',
    shows: 'Bus call: aboard?',
    managersOnly: true,
    pm: { answers: [/aboard$/] },
  },
  search: {
    path: '/talkback/search?showId=:show',
    shows: 'All threads',
    crew: { found: [['Search messages', 'dock'], { until: 'Meet at the dock' }] },
  },
  'check-times': { path: '/check-times', shows: 'Nothing to check', managersOnly: true },
  share: { path: '/share', shows: 'Nothing is waiting' },
  agenda: { path: '/agenda', shows: 'Detroit' },
  tours: {
    path: '/tours',
    shows: 'Paper Lanterns Tour',
    managersOnly: true,
    pm: { new: ['New tour'], templates: ['Templates'] },
  },
  tour: {
    path: '/tours/:tour',
    shows: 'The Granary',
    pm: {
      dates: [
        'Add dates',
        ['Dates', 'Mar 22 Travel to Seattle\nMar 23 The Boathouse, Seattle\nSoon'],
        'Preview',
      ],
      date: ['Add dates', ['Dates', 'Mar 23 The Boathouse, Seattle'], 'Preview', 'Correct line 1'],
      template: ['Template', /^Theatre day/, 'Choose days'],
      'template-preview': ['Template', /^Theatre day/, /^Remove other items/, 'Preview'],
      party: ['Party'],
      'party-add': ['Party', 'Add people', /^Pat Morgan/],
      'party-person': ['Party', /^Sam Reyes/],
      'party-calls': ['Party', 'Calls'],
      'party-call': ['Party', 'Calls', /^Backline/],
      menu: ['Tour menu'],
      day: ['Tour menu', 'New travel, off or work day'],
    },
  },
  venues: { path: '/venues', shows: 'Lakeside Arena' },
  venue: {
    path: '/venues/:venue',
    shows: 'Lantern Pier',
    pm: { menu: ['Venue menu'], merge: ['Venue menu', 'Merge into another venue'] },
  },
  'new-venue': { path: '/venues/new', shows: 'Capacity', managersOnly: true },
  'edit-venue': { path: '/venues/:venue/edit', shows: 'Capacity', managersOnly: true },
  timesheets: {
    path: '/timesheets',
    shows: 'My hours',
    pm: {
      rules: ['Week and overtime'],
      day: [/^Sam Reyes.*: .*hours/],
      range: [/^Mar 8 to/],
      approval: ['Approve everything unremarkable'],
      reject: ['Review', 'Reject'],
    },
    crew: { log: ['Log hours'], edit: [/The Granary/], locked: [/Harbour Hall/] },
  },
  roster: {
    path: '/roster',
    shows: 'Ines Duarte',
    managersOnly: true,
    pm: {
      member: [/Ines Duarte/],
      invite: ['Invite'],
      list: [
        'Import a list',
        ['Crew list', 'Name,Email,Does\nAna Ruiz,ana@example.com,Rigger\nKit Lowe,kit@,Driver'],
        'Preview',
        { until: 'Ana Ruiz' },
      ],
      person: ['Import a list', ['Crew list', 'Ana Ruiz <ana@example.com>'], 'Preview', 'Correct line 1'],
      address: [/Dee Driver/, 'Add an address'],
      code: ['Invited', /new\.hand/],
    },
  },
  unsent: { path: '/unsent', shows: 'Nothing is waiting' },
  settings: {
    path: '/settings',
    shows: 'Profile',
    pm: { 'delete-organisation': ['Delete organisation'] },
    crew: { 'delete-account': ['Delete account'] },
  },
  organisations: { path: '/organisations', shows: 'Northern Lights Touring' },
};
