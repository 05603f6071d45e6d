import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { renderSpoolDetail } from '../../../../dev/testing/spoolDetailFixtures';
import {
  findControl,
  goBack,
  listSpoolIds,
  openSpool,
  tap,
  typeInto,
} from '../../../../dev/testing/userActions';

describe('reading', () => {
  test.each([
    'Used: 320 g',
    'Initial: 1,000 g',
    'Empty spool: 250 g',
    'Nozzle: 215 °C',
    'Loaded in: Voron 2.4',
    'Last used: 2 hours ago',
    'Lot number: 04A1B2C3D4E580',
    'Comment: For the enclosure panels.',
  ])('sample spool 12 shows %p', async (label) => {
    await renderApp();
    await openSpool(12);
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  test('the other spools of the filament are listed', async () => {
    await renderApp();
    await openSpool(3);
    await screen.findByText('Other spools of this filament');
    expect(listSpoolIds()).toEqual([4, 5]);
  });

  test('opening a spool refetches it', async () => {
    const app = await renderApp();
    app.server.request('PUT', '/spool/12/use', { use_weight: 80 });
    await openSpool(12);
    expect(await findControl('600 g left, 60% of the spool', 'img')).toBeOnTheScreen();
  });

  test('a spool deleted on the server says so and leaves the list', async () => {
    const app = await renderApp();
    app.server.request('DELETE', '/spool/12');
    await openSpool(12);
    expect(await screen.findByText('Spool no longer exists')).toBeOnTheScreen();
    await app.waitUntilIdle();
    await goBack();
    expect(listSpoolIds()).toEqual([]);
  });

  test('acceptance 9: in demo mode there is no "Write NFC tag" action and no network request', async () => {
    const app = await renderApp({ settings: { demoMode: true } });
    await openSpool(12);
    await findControl('Log usage');
    await app.waitUntilIdle();
    expect(screen.queryByRole('button', { name: 'Write NFC tag' })).toBeNull();
    expect(app.fetchedUrls).toEqual([]);
  });

  test('"Write NFC tag" is hidden on a phone without NFC', async () => {
    await renderSpoolDetail({ prepareFakes: ({ nfc }) => nfc.setAvailability('unsupported') });
    expect(screen.queryByRole('button', { name: 'Write NFC tag' })).toBeNull();
  });
});

describe('managing', () => {
  test('acceptance 6: Edit opens the Paywall for a free user and leaves the spool unchanged', async () => {
    const app = await renderSpoolDetail({ isPro: false });
    await tap('Edit');
    expect(await findControl(/Update stock\sat the printer/, 'heading')).toBeOnTheScreen();
    expect(app.listWrites()).toEqual([]);
  });

  test('moving a spool takes two taps', async () => {
    const app = await renderApp();
    await openSpool(12);
    await tap('Move');
    await tap('Dry box', 'radio');
    await screen.findByText('Moved to Dry box');
    expect(app.server.request('GET', '/spool/12').body).toMatchObject({ location: 'Dry box' });
  });

  test('a spool can be moved to a new location', async () => {
    const app = await renderSpoolDetail();
    await tap('Move');
    await typeInto('Find a location or type a new one', '  Büro  #2 ');
    await tap('Use “Büro #2”');
    await screen.findByText('Moved to Büro #2');
    expect(app.getServerSpool()).toMatchObject({ location: 'Büro #2' });
  });

  test('a location of 65 characters is rejected with the limit', async () => {
    await renderSpoolDetail();
    await tap('Move');
    await typeInto('Find a location or type a new one', 'x'.repeat(65));
    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 64 characters.');
  });

  test('adding another like this takes two taps and gives a full spool', async () => {
    const app = await renderSpoolDetail();
    await tap('Add another like this');
    await tap('Add spool');
    await screen.findByText('Spool #2 added');
    expect(app.server.request('GET', '/spool/2').body).toMatchObject({ remaining_weight: 1000 });
  });

  test('the toast opens the added spool after the user has left the original', async () => {
    await renderSpoolDetail();
    await tap('Add another like this');
    await tap('Add spool');
    await screen.findByText('Spool #2 added');
    await goBack();

    await tap('Open');

    expect(await findControl(/^1,000 g left/, 'img')).toBeOnTheScreen();
  });

  test('a spool that reaches 0 g offers Archive', async () => {
    await renderSpoolDetail();
    await tap('Log usage');
    await typeInto('Amount used', '800');
    await tap('Log 800 g');
    expect(await screen.findByText('This spool is empty')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Archive' })).toHaveLength(2);
  });

  test('a spool can be archived and unarchived', async () => {
    const app = await renderSpoolDetail();
    await tap('Archive');
    await screen.findByText('This spool is archived');
    expect(app.getServerSpool()).toMatchObject({ archived: true });
    await tap('Unarchive');
    await screen.findByText('Spool unarchived');
    expect(app.getServerSpool()).toMatchObject({ archived: false });
  });

  test('deleting asks first, then returns to the list', async () => {
    const app = await renderSpoolDetail();
    await tap('Delete spool');
    expect(app.listWrites()).toEqual([]);
    await tap('Delete');
    expect(await screen.findByText('No spools yet')).toBeOnTheScreen();
    expect(app.listWrites()).toEqual(['DELETE /spool/1']);
  });

  test('the delete confirmation offers to archive instead', async () => {
    const app = await renderSpoolDetail();
    await tap('Delete spool');
    await tap('Archive instead');
    await screen.findByText('Spool archived');
    expect(app.listWrites()).toEqual(['PATCH /spool/1']);
  });

  test('on FilaMan a deleted spool is reported as archived', async () => {
    await renderSpoolDetail({ behavior: 'filaman' });
    await tap('Delete spool');
    await tap('Delete');
    expect(await screen.findByText('Archived, not deleted')).toBeOnTheScreen();
  });

  test('a write to a spool that was deleted meanwhile says that it no longer exists', async () => {
    const app = await renderSpoolDetail();
    app.server.request('DELETE', '/spool/1');
    await tap('Archive');
    await app.waitUntilIdle();
    expect(screen.getByRole('heading', { name: 'Spool no longer exists' })).toBeOnTheScreen();
  });
});

describe('printers', () => {
  test('loading keeps the comment and adds the printer tag', async () => {
    const app = await renderSpoolDetail({ spool: { comment: 'Brittle' } });
    await tap('Load into printer');
    await typeInto('Printer name', 'Voron 2.4');
    await tap('Use “Voron 2.4”');
    await screen.findByLabelText('Loaded in: Voron 2.4');
    expect(app.getServerSpool()).toMatchObject({ comment: 'Brittle [printer:Voron 2.4]' });
  });

  test('unloading removes only the printer tag', async () => {
    const app = await renderSpoolDetail({ spool: { comment: 'Brittle [printer:MK4]' } });
    await tap('Unload from MK4');
    await screen.findByText('Unloaded from MK4');
    expect(app.getServerSpool()).toMatchObject({ comment: 'Brittle' });
  });

  test('a printer that holds no spool any more is still suggested', async () => {
    await renderSpoolDetail({ spool: { comment: '[printer:MK4]' } });
    await tap('Unload from MK4');
    await tap('Load into printer');
    expect(await findControl('MK4', 'radio')).toBeOnTheScreen();
  });

  test('a name with brackets is rejected', async () => {
    await renderSpoolDetail();
    await tap('Load into printer');
    await typeInto('Printer name', 'MK4 [left]');
    expect(screen.getByRole('alert')).toHaveTextContent('A printer name can’t contain [ or ].');
  });
});
