import {expect} from '../support/fixtures';
import {defineScreenshot} from '../support/screenshots';

const HOME_STATES = [
  {scenario: 'no-runs', text: 'No runs yet'},
  {scenario: 'unpaired', text: 'Pair insoles'},
  {scenario: 'two-runs', text: 'Need more runs'},
  {scenario: 'baseline', text: 'Building your baseline'},
  {scenario: 'history', text: 'Recommended range'},
  {scenario: 'overload', text: 'Focus: ease off for a few days'},
  {scenario: 'moderate-risk', text: 'Moderate injury risk'},
  {scenario: 'poor-form', text: 'High injury risk'},
  {scenario: 'long-break', text: 'No recent runs'},
  {scenario: 'miles', text: 'Lakeside Autumn Marathon'},
] as const;

for (const {scenario, text} of HOME_STATES) {
  defineScreenshot(`home-${scenario}`, async ({app, page}) => {
    await app.open(scenario);
    await expect(page.getByText(text)).toBeVisible();
  });
}
