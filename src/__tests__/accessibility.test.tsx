import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../../dev/testing/renderApp';
import {
  openCatalog,
  openFilament,
  openLocation,
  openVendor,
  readUnknownTag,
} from '../../dev/testing/screenPaths';
import { openSpool, openTab, tap, typeInto } from '../../dev/testing/userActions';

const openSpool12 = () => openSpool(12);
const openList = () => openTab('Spools');
const stay = async () => {};

/** Name, the way there, the controls to tap after that, and the scenario. */
const SCREENS = [
  ['Onboarding', stay, [], { isConnected: false }],
  ['Server setup', stay, ['Connect server'], { isConnected: false }],
  ['Dashboard', stay, []],
  ['spool list', openList, []],
  ['filter sheet', openList, ['Filters']],
  ['sort sheet', openList, [/^Sorted by/]],
  ['spool detail', openSpool12, []],
  ['usage sheet', openSpool12, ['Log usage']],
  ['measure sheet', openSpool12, ['Measure', 'Change empty spool weight']],
  ['move sheet', openSpool12, ['Move']],
  ['delete sheet', openSpool12, ['Delete spool']],
  ['spool form', openSpool12, ['Edit', /^More/]],
  ['tag preview', openSpool12, ['Write NFC tag']],
  ['filament list', () => openCatalog('Filaments'), []],
  ['manufacturer list', () => openCatalog('Manufacturers'), []],
  ['location list', () => openCatalog('Locations'), []],
  ['filament overview', openFilament, []],
  ['filament form', openFilament, ['Edit', /^More/]],
  ['manufacturer overview', openVendor, []],
  ['manufacturer form', openVendor, ['Edit']],
  ['location overview', openLocation, []],
  ['rename sheet', openLocation, ['Rename']],
  ['Scan', () => openTab('Scan'), ['Turn on camera']],
  ['scanned tag', readUnknownTag, []],
  ['Settings', () => openTab('Settings'), []],
  ['Paywall', stay, ['Add spool'], { isPro: false }],
];

/** Everything that takes a tap or text and that a screen reader can reach. */
function listControls() {
  return screen.UNSAFE_root.findAll(
    (node) =>
      typeof node.type === 'string' &&
      (node.type === 'TextInput' || node.props.onClick !== undefined) &&
      !isHiddenFromAccessibility(node),
  ).map(({ type, props }) => ({
    role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel,
  }));
}

test.each(SCREENS.map(([name, open, taps, scenario]) => ({ name, open, taps, scenario })))(
  'every control of the $name has a role and a label',
  async ({ open, taps, scenario }) => {
    const app = await renderApp(scenario);
    await open(app);
    for (const name of taps) await tap(name);
    await app.waitUntilIdle();
    const controls = listControls();
    expect(controls.length).toBeGreaterThan(1);
    expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
  },
);

// React Native reports an error for such text on a phone, but its Jest preset does not.
test('no tab or detail screen has text outside a Text element', async () => {
  await renderApp();
  for (const name of ['Catalog', 'Scan', 'Settings']) await openTab(name);
  await openSpool(12);
  const strayTexts = screen.UNSAFE_root.findAll((node) => node.type === 'View')
    .flatMap((view) => view.children)
    .filter((child) => typeof child === 'string');
  expect(strayTexts).toEqual([]);
});

describe('announcements', () => {
  const listAnnouncements = () =>
    AccessibilityInfo.announceForAccessibility.mock.calls.map(([text]) =>
      text.replaceAll('\u00A0', ' '),
    );

  beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

  test('a toast is announced once', async () => {
    await renderApp();
    await openSpool(12);
    await tap('Log usage');
    await typeInto('Amount used', '80');
    await tap('Log 80 g');
    await screen.findByText('80 g recorded');
    expect(listAnnouncements()).toEqual(['80 g recorded. 600 g left']);
  });

  test('a field error is announced', async () => {
    await renderApp();
    await openSpool(12);
    await tap('Log usage');
    await tap('Log');
    expect(listAnnouncements()).toEqual(['Enter an amount above 0.']);
  });

  test('going offline is announced once, however many screens show the banner', async () => {
    const app = await renderApp();
    await openSpool(12);
    await app.setAirplaneMode(true);
    expect(listAnnouncements()).toEqual([expect.stringMatching(/^Offline — last synced/)]);
  });
});
