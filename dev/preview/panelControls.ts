import { createSampleInventory } from '../../src/demo/sampleInventory';
import { NO_ENTITLEMENT } from '../../src/domain/entitlement';
import { applySnapshot, EMPTY_INVENTORY } from '../../src/domain/inventory';
import { buildOpenSpoolMessage, createOpenSpoolDraft } from '../../src/domain/openSpoolDraft';
import { createProEntitlement } from '../fakes/fakeBilling';
import type { Fakes } from '../fakes/fakes';
import { createFakeTag, type FakeTag, type FakeTagOptions } from '../fakes/fakeTag';

const SLOW_STORE_DELAY_MS = 12_000;
const TAGGED_SPOOL_ID = 12;

export interface PanelAction {
  label: string;
  run(): void;
}

export type PanelControl = { label: string } & (
  | /** The first option is the fake's initial state. */
    { kind: 'choice'; options: PanelAction[] }
  | { kind: 'buttons'; actions: PanelAction[] }
  | { kind: 'text'; initialText: string; submitLabel: string; submit(text: string): void }
);

export interface PanelSection {
  title: string;
  controls: PanelControl[];
}

function createChoice<Value>(
  label: string,
  valuesByLabel: Record<string, Value>,
  applyValue: (value: Value) => void,
): PanelControl {
  const options = Object.entries(valuesByLabel).map(([optionLabel, value]) => ({
    label: optionLabel,
    run: () => applyValue(value),
  }));
  return { kind: 'choice', label, options };
}

function createBillingSection({ billing, device }: Fakes): PanelSection {
  function createStatusAction(label: string, changeStatus: () => void): PanelAction {
    return {
      label,
      run() {
        changeStatus();
        // The app asks for the status again after a network change.
        device.emitNetworkChange();
      },
    };
  }

  return {
    title: 'Billing',
    controls: [
      createChoice(
        'Outcome',
        {
          Success: 'success',
          Cancelled: 'cancelled',
          Failed: 'failed',
          Unavailable: 'unavailable',
        } as const,
        billing.setOutcome,
      ),
      createChoice('Speed', { Instant: 0, Slow: SLOW_STORE_DELAY_MS }, billing.setDelay),
      createChoice(
        'Restorable',
        { Nothing: null, 'Yearly plan': createProEntitlement('yearly') },
        billing.setRestorableEntitlement,
      ),
      {
        kind: 'buttons',
        label: 'Subscription',
        actions: [
          createStatusAction('Activate', () =>
            billing.setEntitlement(createProEntitlement('yearly')),
          ),
          createStatusAction('Expire', billing.expireSubscription),
          createStatusAction('Reset to free', () => billing.setEntitlement(NO_ENTITLEMENT)),
        ],
      },
    ],
  };
}

function createCameraSection({ qrScanner }: Fakes): PanelSection {
  return {
    title: 'Camera',
    controls: [
      {
        // Not a choice: the app's own request also changes the permission.
        kind: 'buttons',
        label: 'Permission',
        actions: [
          { label: 'Reset', run: () => qrScanner.setPermission('undetermined') },
          { label: 'Grant', run: () => qrScanner.setPermission('granted') },
          { label: 'Deny', run: () => qrScanner.setPermission('denied') },
        ],
      },
      {
        kind: 'text',
        label: 'QR code',
        initialText: `WEB+SPOOLMAN:S-${TAGGED_SPOOL_ID}`,
        submitLabel: 'Show',
        submit: qrScanner.showCode,
      },
    ],
  };
}

function getSampleSpoolTag(): FakeTagOptions {
  const { spools } = applySnapshot(EMPTY_INVENTORY, createSampleInventory(Date.now()));
  const entry = spools.get(TAGGED_SPOOL_ID);
  const message = entry && buildOpenSpoolMessage(createOpenSpoolDraft(entry));
  if (!message) throw new Error(`Sample spool ${TAGGED_SPOOL_ID} has no OpenSpool message`);
  return { uid: entry.spool.tagUids?.[0], records: [message.record] };
}

/** Seven bytes that start with NXP's manufacturer code. */
function createRandomUid(): string {
  return `04${Math.floor(Math.random() * 2 ** 48)
    .toString(16)
    .padStart(12, '0')}`.toUpperCase();
}

function createNfcSection({ nfc }: Fakes): PanelSection {
  const createTag = (options: FakeTagOptions = {}): FakeTag =>
    createFakeTag({ uid: createRandomUid(), ...options });
  let lastTag = createTag();

  function presentTag(tag: FakeTag): void {
    lastTag = tag;
    nfc.presentTag(tag);
  }

  return {
    title: 'NFC',
    controls: [
      createChoice(
        'Hardware',
        { Ready: 'ready', 'Switched off': 'disabled', None: 'unsupported' } as const,
        nfc.setAvailability,
      ),
      {
        kind: 'buttons',
        label: 'Present tag',
        actions: [
          { label: 'Blank NTAG215', run: () => presentTag(createTag()) },
          { label: 'Same tag again', run: () => presentTag(lastTag) },
          { label: 'NTAG213', run: () => presentTag(createTag({ model: 'NTAG213' })) },
          { label: 'Locked tag', run: () => presentTag(createTag({ isLocked: true })) },
          {
            label: `Tag of spool ${TAGGED_SPOOL_ID}`,
            run: () => presentTag(createTag(getSampleSpoolTag())),
          },
        ],
      },
    ],
  };
}

export function createPanelSections(fakes: Fakes): PanelSection[] {
  return [createBillingSection(fakes), createCameraSection(fakes), createNfcSection(fakes)];
}
