import {openInsights} from '../support/actions';
import {expect} from '../support/fixtures';
import {defineScreenshot} from '../support/screenshots';

const INSIGHTS_STATES = [
  {view: 'Technique', scenario: 'no-runs', text: 'One run shows your cadence'},
  {view: 'Technique', scenario: 'two-runs', text: 'Last 30 days · 2 runs'},
  {view: 'Technique', scenario: 'history', text: 'Last 30 days'},
  {view: 'Technique', scenario: 'poor-form', text: 'Last 30 days'},
  {view: 'Health', scenario: 'long-break', text: 'It needs a run in the last 4 weeks'},
  {view: 'Health', scenario: 'two-runs', text: 'Only your form counts for now'},
  {view: 'Health', scenario: 'baseline', text: 'training load costs no points'},
  {view: 'Health', scenario: 'history', text: 'Risk factors'},
  {view: 'Health', scenario: 'overload', text: 'Training rose quickly'},
  {view: 'Health', scenario: 'moderate-risk', text: 'Training rose quickly'},
  {view: 'Health', scenario: 'poor-form', text: 'You reach too far'},
  {view: 'Load', scenario: 'no-runs', text: 'After 3 runs in 4 weeks'},
  {view: 'Load', scenario: 'two-runs', text: 'A range needs 3 runs'},
  {view: 'Load', scenario: 'history', text: 'Weekly load'},
  {view: 'Load', scenario: 'overload', text: 'Take a rest day'},
  {view: 'Load', scenario: 'low-load', text: 'planned rest is a good reason'},
  {view: 'Load', scenario: 'miles', text: 'training load costs no points'},
] as const;

for (const {view, scenario, text} of INSIGHTS_STATES) {
  defineScreenshot(`insights-${view.toLowerCase()}-${scenario}`, async ({app, page}) => {
    await app.open(scenario);
    await openInsights(app, page, view);
    await expect(page.getByText(text)).toBeVisible();
  });
}
