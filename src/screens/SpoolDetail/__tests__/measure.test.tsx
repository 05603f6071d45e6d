import { screen } from '@testing-library/react-native';
import { renderSpoolDetail } from '../../../../dev/testing/spoolDetailFixtures';
import { findControl, tap, typeInto } from '../../../../dev/testing/userActions';

async function enterGrossWeight(text) {
  await tap('Measure');
  await typeInto('Weight on the scale', text);
}

test.each(['spoolman-0.27', 'spoolman-0.22', 'filaman'])(
  'acceptance 4: 600 g on the scale with a 250 g tare, in two taps, leaves 350 g on %s',
  async (behavior) => {
    const app = await renderSpoolDetail({ behavior });
    await tap('Measure');
    await typeInto('Weight on the scale', '600');
    await tap('Save 350 g');
    expect(await findControl('350 g left, 35% of the spool', 'img')).toBeOnTheScreen();
    expect(app.getServerSpool()).toMatchObject({ remaining_weight: 350 });
  },
);

test('acceptance 5: 200 g on the scale with a 250 g tare is rejected with a message', async () => {
  const app = await renderSpoolDetail();
  await enterGrossWeight('200');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('That is less than the empty spool (250 g).');
  expect(app.listWrites()).toEqual([]);
});

test('a weight below the tare offers to mark the spool empty', async () => {
  const app = await renderSpoolDetail();
  await enterGrossWeight('200');
  await tap('Save');
  await tap('Mark spool as empty');
  await screen.findByText('Weight recorded');
  expect(app.getServerSpool()).toMatchObject({ remaining_weight: 0 });
});

test('the preview compares the result with the recorded weight', async () => {
  await renderSpoolDetail();
  await enterGrossWeight('600');
  expect(
    screen.getByLabelText('Remaining after saving: 350 g. 450 g less than recorded'),
  ).toBeOnTheScreen();
});

test.each([
  [{}, '− 250 g empty spool (this spool)'],
  [
    { spool: { spoolWeightG: 0 }, filament: { spoolWeightG: 180 } },
    '− 0 g empty spool (this spool)',
  ],
  [
    { spool: { spoolWeightG: null }, filament: { spoolWeightG: 180 } },
    '− 180 g empty spool (from the filament)',
  ],
  [
    { spool: { spoolWeightG: null }, vendor: { emptySpoolWeightG: 200 } },
    '− 200 g empty spool (from Acme)',
  ],
])('the sheet names the tare and its source: %j', async (records, expectedText) => {
  await renderSpoolDetail(records);
  await tap('Measure');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a changed tare is used and saved with the spool', async () => {
  const app = await renderSpoolDetail();
  await enterGrossWeight('600');
  await tap('Change empty spool weight');
  await typeInto('Empty spool weight', '200');
  await tap('Save 400 g');
  await screen.findByText('Weight recorded');
  expect(app.getServerSpool()).toMatchObject({ remaining_weight: 400, spool_weight: 200 });
});

test('an emptied tare field does not fall back to the stored tare', async () => {
  await renderSpoolDetail();
  await enterGrossWeight('600');
  await tap('Change empty spool weight');
  await typeInto('Empty spool weight', '');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter the weight of the empty spool/);
});

test('a spool with no tare and no initial weight asks for both', async () => {
  const app = await renderSpoolDetail({
    spool: { spoolWeightG: null, initialWeightG: null, usedWeightG: 0 },
    filament: { netWeightG: null },
  });
  await enterGrossWeight('600');
  await typeInto('Empty spool weight', '220');
  await typeInto('Initial weight', '750');
  await tap('Save 380 g');
  await screen.findByText('Weight recorded');
  expect(app.getServerSpool()).toMatchObject({ remaining_weight: 380, initial_weight: 750 });
});

test('a result above the initial weight is saved only after a confirmation', async () => {
  const app = await renderSpoolDetail();
  await enterGrossWeight('1290');
  await tap('Save 1,040 g');
  expect(app.listWrites()).toEqual([]);
  await tap('Raise to 1,040 g and save');
  await screen.findByText('Weight recorded');
  expect(app.getServerSpool()).toMatchObject({ remaining_weight: 1040, initial_weight: 1040 });
});

test('a measurement can be undone', async () => {
  const app = await renderSpoolDetail();
  await enterGrossWeight('600');
  await tap('Save 350 g');
  await tap('Undo');
  await screen.findByText('Undone');
  expect(app.getServerSpool()).toMatchObject({ remaining_weight: 800 });
});
