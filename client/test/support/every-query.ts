import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Scene } from '../../../server/test/access/scene';

const SOURCE = join(__dirname, '../../src');

/** The declared queries that are not expected to equal a fresh fetch, and why. */
const NOT_COMPARED = {
  LiveThread: 'The server’s talkback tests compare a thread with its events',
  threadCopyQuery: 'It holds only a revision',
  lostThreadsQuery: 'It only drops what is lost',
  nudgeOf: 'Only this device knows it',
  whenShowsChange: 'It only sets off fetching ahead',
  useInstallation: 'No write changes it',
  approvalSummaryQuery: 'A summary stays as it was shown',
  searchQuery: 'Results stay as they were found while someone reads them',
};

/** The arguments for each query that takes any, once for every way to call it. */
async function argumentsIn(scene: Scene) {
  const { id: showId, threadId } = await scene.get('show');
  const [tourId, venueId] = [await scene.id('tour'), await scene.id('venue')];
  const march = { from: '2027-03-01', to: '2027-03-31' };
  const ofShow = [[showId]];
  const others = [await scene.id('group'), (await scene.get('tour')).threadId];
  const ofThreads = [[{ showId, threadId }], ...others.map((id) => [{ threadId: id }])];
  return {
    showListQuery: [['upcoming'], ['past']],
    tourShowsQuery: [[tourId]],
    showsBetweenQuery: [[march.from, march.to]],
    showQuery: ofShow,
    scheduleQuery: ofShow,
    unseenChangesQuery: ofShow,
    scheduleViewsQuery: ofShow,
    scheduleHistoryQuery: ofShow,
    crewQuery: ofShow,
    crewWarningsQuery: ofShow,
    localsQuery: ofShow,
    dutiesQuery: ofShow,
    arrivalsQuery: ofShow,
    detailsQuery: ofShow,
    lastVisitDetailsQuery: ofShow,
    tourDetailsQuery: [[tourId]],
    filesQuery: ofShow,
    plotsQuery: ofShow,
    plotQuery: [[showId, await scene.id('plot')]],
    guestLinksQuery: [[{ of: 'shows', id: showId }], [{ of: 'tours', id: tourId }]],
    venueQuery: [[venueId]],
    venueTimingsQuery: [[venueId]],
    venueNotesQuery: [[venueId]],
    partyQuery: [[tourId]],
    tourCallsQuery: [[tourId]],
    tourWarningsQuery: [[tourId]],
    tourOverviewQuery: [[tourId]],
    timeEntriesQuery: [[{ mine: true }], [{ status: 'pending' }]],
    timeSheetQuery: [[march]],
    overtimeOutlookQuery: ofShow,
    threadSummaryQuery: others.map((id) => [id]),
    threadStatusQuery: ofThreads,
    threadPeopleQuery: ofThreads,
    reachQuery: [[showId, await scene.id('announcement')]],
    confirmationsQuery: [[showId, await scene.id('announcement')]],
  };
}

/** Reads the source for each top-level name that declares a query, so that a new one cannot be left out. */
function declarations() {
  const files = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' }).filter(
    (file) => /\.tsx?$/.test(file) && !file.endsWith('declaration.ts'),
  );
  return files.flatMap((file) =>
    readFileSync(join(SOURCE, file), 'utf8')
      .split(/^(?=(?:export )?(?:async )?(?:function|const|class) )/m)
      .filter((part) => part.includes('declareQuery(') && !part.includes('TRANSIENT'))
      .map((part) => ({ file, name: /(?:function|const|class) (\w+)/.exec(part)[1] })),
  );
}

const DECLARED = declarations().filter(({ name }) => !(name in NOT_COMPARED));

/** The options of every query that the app asks of the server, about this scene. */
export async function everyQuery(scene: Scene) {
  const known = await argumentsIn(scene);
  return DECLARED.flatMap(({ file, name }) => {
    const query = require(join(SOURCE, file))[name];
    const takesArguments = typeof query === 'function' && query.length > 0;
    if (!query || (takesArguments && !known[name])) {
      throw new Error(`Export ${name} from ${file}, and give its arguments in every-query.ts`);
    }
    return (known[name] ?? [[]]).map((args) => ({
      name,
      options: typeof query === 'function' ? query(...args) : query,
    }));
  });
}
