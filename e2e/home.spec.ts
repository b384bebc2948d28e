import {expect, test} from './support/fixtures';

const CARD_DESTINATIONS = [
  {card: /^Running Health/, heading: 'Running Health'},
  {card: /^This week/i, heading: 'History'},
  {card: /^Next 7 days/i, heading: 'Weekly load'},
  {card: /Focus: /, heading: 'Pronation'},
  {card: /^Last run/i, heading: 'Run summary'},
  {card: /^Insoles connected/, heading: 'Devices'},
];

for (const {card, heading} of CARD_DESTINATIONS) {
  test(`the Home card ${card} opens ${heading}`, async ({app, page}) => {
    await app.open('two-runs');
    await page.getByRole('button', {name: card}).click();

    await expect(page.getByRole('heading', {name: heading, exact: true})).toBeVisible();
  });
}

test('"Start first run" opens Run setup', async ({app, page}) => {
  await app.open('no-runs');
  await page.getByRole('button', {name: 'Start first run'}).click();

  await expect(page.getByRole('heading', {name: 'New run'})).toBeVisible();
});

test('Home names an insole that goes out of range', async ({app, page}) => {
  await app.open('no-runs');
  await app.updateSimulator({outOfRangeDevices: ['insoleLeft']});

  await expect(page.getByRole('button', {name: 'Insoles: Left not connected'})).toBeVisible();
});
