import { describeEachRepository } from './repositoryTargets';

const getErrorCode = (promise) =>
  promise.then(
    () => null,
    (error) => error.code,
  );

describeEachRepository('spool tags', (context) => {
  const getTagUids = async (id) => (await context.repository.getSpool(id)).spool.tagUids;

  it('links a UID in normalised form, or rejects with unsupported', async () => {
    const { spool } = await context.createSpool();
    const uid = context.createUniqueUid();

    const typedUid = uid.toLowerCase().match(/../g).join(':');
    const errorCode = await getErrorCode(context.repository.linkTag(spool.id, typedUid));

    expect([errorCode, await getTagUids(spool.id)]).toEqual(
      context.capabilities.tags ? [null, [uid]] : ['unsupported', null],
    );
  });

  it('unlinks a UID', async () => {
    const { spool } = await context.createSpool();
    const uid = context.createUniqueUid();
    if (context.capabilities.tags) await context.repository.linkTag(spool.id, uid);

    await context.repository.unlinkTag(spool.id, uid);

    expect(await getTagUids(spool.id)).toEqual(context.capabilities.tags ? [] : null);
  });

  it('resolves when the UID to unlink is not linked', async () => {
    const { spool } = await context.createSpool();

    const result = context.repository.unlinkTag(spool.id, context.createUniqueUid());

    await expect(result).resolves.toBeUndefined();
  });

  it('lists the spools whose lot number holds the whole UID', async () => {
    const uid = context.createUniqueUid();
    const { spool } = await context.createSpool({ lotNr: `card_uid:${uid.toLowerCase()}` });
    await context.createSpool({ lotNr: `${uid}00` });

    const holders = await context.repository.listSpools({ lotNrUid: uid });

    expect(holders.map((holder) => holder.spool.id)).toEqual([spool.id]);
  });

  it('never links one UID to two spools', async () => {
    const { tags, tagConflicts } = context.capabilities;
    const { spool: first } = await context.createSpool();
    const { spool: second } = await context.createSpool();
    const uid = context.createUniqueUid();
    if (tags) await context.repository.linkTag(first.id, uid);

    const errorCode = await getErrorCode(context.repository.linkTag(second.id, uid));

    const expectedWithTags = tagConflicts ? ['conflict', [uid], []] : [null, [], [uid]];
    expect([errorCode, await getTagUids(first.id), await getTagUids(second.id)]).toEqual(
      tags ? expectedWithTags : ['unsupported', null, null],
    );
  });
});
