import {
  buildInventory,
  createTestRepository,
  startTestServer,
} from '../../../dev/testing/httpFixtures';
import { buildSpool } from '../../../dev/testing/recordBuilders';
import { linkSpoolTag } from '../tagLinks';

const UID = '04A1B2C3D4E580';
const CARD_UIDS_FIELD = {
  key: 'card_uids',
  name: 'Card UIDs',
  type: 'text',
  unit: null,
  defaultValue: null,
  choices: [],
  isMultiChoice: false,
};

async function createRepository(behavior, spools) {
  const inventory = buildInventory({ spools });
  inventory.metadata.extraFields.spool.push(CARD_UIDS_FIELD);
  const { url } = await startTestServer({ behavior, inventory });
  const apiPrefix = behavior === 'filaman' ? '/spoolman/api/v1' : '/api/v1';
  return createTestRepository(url, { apiPrefix });
}

it.each(['spoolman-0.27', 'spoolman-0.22', 'filaman'])(
  'removes a moved UID from all three fields of its holder on %s',
  async (behavior) => {
    const holder = buildSpool({
      id: 1,
      lotNr: UID,
      tagUids: [UID],
      extra: { card_uids: `"${UID}"` },
    });
    const spool = buildSpool({ id: 2 });
    const repository = await createRepository(behavior, [holder, spool]);

    await linkSpoolTag(repository, {
      spool,
      uid: UID,
      cachedSpools: [holder],
      answers: { movedFromIds: [1] },
    });

    const { lotNr, tagUids, extra } = (await repository.getSpool(1)).spool;
    expect([lotNr, tagUids ?? [], extra]).toEqual([null, [], { card_uids: '""' }]);
  },
);

it.each(['spoolman-0.27', 'spoolman-0.22', 'filaman'])(
  'asks before moving a UID from a lot number that the cache lacks on %s',
  async (behavior) => {
    const spool = buildSpool({ id: 2 });
    const repository = await createRepository(behavior, [buildSpool({ lotNr: UID }), spool]);

    expect(await linkSpoolTag(repository, { spool, uid: UID, cachedSpools: [] })).toMatchObject({
      question: { kind: 'moveTag', holders: [{ id: 1 }] },
    });
  },
);

it('ignores a cached holder that was deleted', async () => {
  const spool = buildSpool({ id: 2 });
  const repository = await createRepository('spoolman-0.27', [spool]);
  const cachedSpools = [buildSpool({ id: 1, lotNr: UID })];

  expect((await linkSpoolTag(repository, { spool, uid: UID, cachedSpools })).kind).toBe('linked');
});

it('does not link a new spool that reuses the id of the chosen one', async () => {
  const repository = await createRepository('spoolman-0.27', [buildSpool({ id: 2 })]);
  const spool = { id: 2, registeredAt: Date.UTC(2020, 0, 1) };

  await expect(
    linkSpoolTag(repository, { spool, uid: UID, cachedSpools: [] }),
  ).rejects.toMatchObject({ code: 'notFound' });
});
