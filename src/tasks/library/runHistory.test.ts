import {storeFinishedRun} from '../../../dev/testing/storedRuns';
import {openTestLibrary} from '../../../dev/testing/testLibrary';
import {TODAY} from '../../../dev/testing/trainingRuns';

/** Each run is 400 m. `TODAY` is Sunday 24 January. */
async function openWithRuns(daysAgoList) {
  const {library} = await openTestLibrary();
  for (const [index, daysAgo] of daysAgoList.entries()) {
    await storeFinishedRun(library, {id: `run-${index}`, daysAgo});
  }
  return library;
}

test('History groups runs into weeks that start on Monday, newest first', async () => {
  const library = await openWithRuns([6, 7, 0]);
  expect(await library.getHistoryPage(null)).toMatchObject({
    weeks: [
      {weekStart: '2027-01-18', distanceM: 800, runs: [{id: 'run-2'}, {id: 'run-0'}]},
      {weekStart: '2027-01-11', distanceM: 400, runs: [{id: 'run-1'}]},
    ],
    nextToDate: null,
  });
});

test('pages hold whole weeks, and together every run', async () => {
  const library = await openWithRuns(Array.from({length: 35}, (_, daysAgo) => daysAgo));
  const firstPage = await library.getHistoryPage(null);
  const secondPage = await library.getHistoryPage(firstPage.nextToDate);
  expect([firstPage, secondPage].map(page => page.weeks.map(week => week.runs.length))).toEqual([
    [7, 7, 7],
    [7, 7],
  ]);
  expect(secondPage.nextToDate).toBeNull();
});

test('a month sums the runs of each of its dates', async () => {
  const library = await openWithRuns([0, 0, 23, 24]);
  expect(await library.getMonthTotals('2027-01')).toEqual({
    days: [
      {localDate: '2027-01-01', distanceM: 400, runCount: 1},
      {localDate: '2027-01-24', distanceM: 800, runCount: 2},
    ],
    distanceM: 1200,
    runCount: 3,
    firstRunDate: '2026-12-31',
  });
});

test('the last run is the newest, whatever the order of storing', async () => {
  const library = await openWithRuns([1, 5]);
  expect(await library.getLastRun()).toMatchObject({id: 'run-0', paceResult: null});
});

test('the training history has recent runs, and the date of the first run ever', async () => {
  const library = await openWithRuns([365, 83]);
  expect(await library.getTrainingHistory(TODAY)).toMatchObject({
    runs: [{id: 'run-1'}],
    firstRunDate: '2026-01-24',
  });
});

test('the training history includes a run dated tomorrow, as after travelling west', async () => {
  const library = await openWithRuns([-1]);
  expect((await library.getTrainingHistory(TODAY)).runs).toHaveLength(1);
});
