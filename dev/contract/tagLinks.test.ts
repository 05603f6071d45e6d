import { InventoryError } from '../../src/domain/inventoryError';
import { linkSpoolTag, unlinkSpoolTag } from '../../src/operations/tagLinks';
import { describeEachRepository } from './repositoryTargets';

describeEachRepository('tag links', (context) => {
  let uid;

  beforeEach(() => {
    uid = context.createUniqueUid();
  });

  const createSpool = async (fields) => (await context.createSpool(fields)).spool;
  const link = (spool, request = {}, repository = context.repository) =>
    linkSpoolTag(repository, { spool, uid, cachedSpools: [], ...request });
  const getExpectedTags = (...uids) => (context.capabilities.tags ? uids.sort() : null);

  async function fetchLinks({ id }) {
    const { lotNr, tagUids } = (await context.repository.getSpool(id)).spool;
    return { lotNr, tagUids: tagUids && [...tagUids].sort() };
  }

  async function createHolder() {
    return (await link(await createSpool())).spool;
  }

  /** The method is applied on the server, but its response is lost. */
  function dropResponseOf(method) {
    return {
      ...context.repository,
      async [method](...args) {
        await context.repository[method](...args);
        throw new InventoryError('timeout', `No response to ${method}`);
      },
    };
  }

  it('stores the UID in the lot number and in the tags of the server', async () => {
    const spool = await createSpool();

    expect((await link(spool)).kind).toBe('linked');
    expect(await fetchLinks(spool)).toEqual({ lotNr: uid, tagUids: getExpectedTags(uid) });
  });

  it('asks about a lot number that was set after the spool was cached', async () => {
    const spool = await createSpool();
    await context.repository.updateSpool(spool.id, { lotNr: '2024' });

    expect(await link(spool)).toEqual({
      kind: 'question',
      question: { kind: 'replaceLotNr', lotNr: '2024', canKeep: context.capabilities.tags },
    });
    expect(await fetchLinks(spool)).toEqual({ lotNr: '2024', tagUids: getExpectedTags() });
  });

  it('replaces a confirmed lot number', async () => {
    const spool = await createSpool({ lotNr: '2024' });

    await link(spool, { answers: { replacedLotNr: '2024' } });

    expect(await fetchLinks(spool)).toEqual({ lotNr: uid, tagUids: getExpectedTags(uid) });
  });

  it('keeps the lot number and links a second tag where the server has tags', async () => {
    const spool = await createHolder();
    const secondUid = context.createUniqueUid();

    const { kind } = await link(spool, { uid: secondUid, answers: { keepsLotNr: true } });

    expect(kind).toBe(context.capabilities.tags ? 'linked' : 'question');
    expect(await fetchLinks(spool)).toEqual({
      lotNr: uid,
      tagUids: getExpectedTags(uid, secondUid),
    });
  });

  it('leaves a lot number list that already holds the UID unchanged', async () => {
    const lotNr = `card_uid:AABBCCDD,card_uid:${uid}`;
    const spool = await createSpool({ lotNr });

    expect(await link(spool)).toMatchObject({ kind: 'linked', spool: { lotNr } });
  });

  it('asks before taking the UID from another spool and changes nothing', async () => {
    const holder = await createHolder();
    const spool = await createSpool();

    const { question } = await link(spool, { cachedSpools: [holder, spool] });

    expect(question).toMatchObject({ kind: 'moveTag', holders: [{ id: holder.id }] });
    expect(await fetchLinks(holder)).toEqual({ lotNr: uid, tagUids: getExpectedTags(uid) });
    expect(await fetchLinks(spool)).toEqual({ lotNr: null, tagUids: getExpectedTags() });
  });

  it('finds an archived holder that the cache lacks', async () => {
    const holder = await createHolder();
    await context.repository.updateSpool(holder.id, { archived: true });

    const { question } = await link(await createSpool());

    expect(question?.holders.map(({ id }) => id)).toEqual([holder.id]);
  });

  it('does not ask about a cached holder that no longer holds the UID', async () => {
    const holder = await createHolder();
    await unlinkSpoolTag(context.repository, holder, uid);

    expect((await link(await createSpool(), { cachedSpools: [holder] })).kind).toBe('linked');
  });

  it('moves a UID after confirmation', async () => {
    const holder = await createHolder();
    const spool = await createSpool();

    await link(spool, { cachedSpools: [holder], answers: { movedFromIds: [holder.id] } });

    expect(await fetchLinks(holder)).toEqual({ lotNr: null, tagUids: getExpectedTags() });
    expect(await fetchLinks(spool)).toEqual({ lotNr: uid, tagUids: getExpectedTags(uid) });
  });

  it.each(['linkTag', 'unlinkTag', 'updateSpool'])(
    'completes a move that is repeated after a lost response to %s',
    async (method) => {
      const holder = await createHolder();
      const spool = await createSpool();
      const request = { cachedSpools: [holder], answers: { movedFromIds: [holder.id] } };
      await link(spool, request, dropResponseOf(method)).catch(() => null);

      expect((await link(spool, request)).kind).toBe('linked');
      expect(await fetchLinks(holder)).toEqual({ lotNr: null, tagUids: getExpectedTags() });
      expect(await fetchLinks(spool)).toEqual({ lotNr: uid, tagUids: getExpectedTags(uid) });
    },
  );

  describe('with two tags on the spool', () => {
    const hasTagLimit = () => context.capabilities.tags && !context.capabilities.tagConflicts;

    async function createSpoolWithTwoTags() {
      const spool = await createSpool();
      const answers = { keepsLotNr: true };
      await link(spool, { uid: context.createUniqueUid(), answers });
      await link(spool, { uid: context.createUniqueUid(), answers });
      await context.repository.updateSpool(spool.id, { lotNr: '2024' });
      return spool;
    }

    it('reports a third tag that only the lot number holds', async () => {
      const spool = await createSpoolWithTwoTags();

      expect(await link(spool, { answers: { replacedLotNr: '2024' } })).toMatchObject({
        kind: hasTagLimit() ? 'missingFromServerTags' : 'linked',
        spool: { lotNr: uid },
      });
    });

    it('leaves the UID with its holder when a third tag is not stored', async () => {
      const holder = await createHolder();
      const spool = await createSpoolWithTwoTags();
      const answers = { keepsLotNr: true, movedFromIds: [holder.id] };

      const { kind } = await link(spool, { cachedSpools: [holder], answers });

      const expectedWithTags = hasTagLimit() ? ['notStored', uid] : ['linked', null];
      expect([kind, (await fetchLinks(holder)).lotNr]).toEqual(
        context.capabilities.tags ? expectedWithTags : ['question', uid],
      );
    });
  });

  it('unlinks a UID from the lot number and the tags, also when repeated', async () => {
    const spool = await createHolder();

    await unlinkSpoolTag(context.repository, spool, uid);
    await unlinkSpoolTag(context.repository, spool, uid);

    expect(await fetchLinks(spool)).toEqual({ lotNr: null, tagUids: getExpectedTags() });
  });

  it('keeps a real lot number when unlinking', async () => {
    const spool = await createSpool({ lotNr: '12345678' });
    await link(spool, { answers: { keepsLotNr: true } });

    await unlinkSpoolTag(context.repository, spool, uid);

    expect(await fetchLinks(spool)).toEqual({ lotNr: '12345678', tagUids: getExpectedTags() });
  });

  it('rejects an unlink that the server does not apply', async () => {
    const spool = await createHolder();
    const repository = { ...context.repository, updateSpool: context.repository.getSpool };

    await expect(unlinkSpoolTag(repository, spool, uid)).rejects.toMatchObject({ code: 'refused' });
  });
});
