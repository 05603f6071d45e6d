import { describeEachRepository } from './repositoryTargets';

describeEachRepository('extra fields', (context) => {
  const writers = {
    spool: {
      create: async (fields) => (await context.createSpool(fields)).spool,
      update: async (id, changes) => (await context.repository.updateSpool(id, changes)).spool,
    },
    filament: {
      create: async (fields) => (await context.createFilament(fields)).filament,
      update: async (id, changes) =>
        (await context.repository.updateFilament(id, changes)).filament,
    },
    vendor: {
      create: (fields) => context.createVendor(fields),
      update: (id, changes) => context.repository.updateVendor(id, changes),
    },
  };

  describe.each(['spool', 'filament', 'vendor'])('of a %s', (kind) => {
    const { create, update } = writers[kind];

    it('changes one value and keeps the other', async () => {
      const textKey = await context.defineExtraField(kind);
      const rangeKey = await context.defineExtraField(kind, { type: 'integer_range' });
      const record = await create({ extra: { [textKey]: '"matte"', [rangeKey]: '[200, 220]' } });

      const updated = await update(record.id, { extra: { ...record.extra, [textKey]: '"silk"' } });

      expect(updated.extra).toEqual({ [textKey]: '"silk"', [rangeKey]: '[200, 220]' });
    });

    it('saves the rest of an edit that removes a key, and shows whether it was removed', async () => {
      const keptKey = await context.defineExtraField(kind);
      const removedKey = await context.defineExtraField(kind);
      const record = await create({ extra: { [keptKey]: '"a"', [removedKey]: '"b"' } });

      const extra = { [keptKey]: '"c"', [removedKey]: null };
      const updated = await update(record.id, { comment: 'Saved', extra });

      expect(updated.comment).toBe('Saved');
      expect(updated.extra).toEqual({
        [keptKey]: '"c"',
        ...(!context.capabilities.extraRemoval[kind] && { [removedKey]: '"b"' }),
      });
    });

    it('stores no value for a null on create', async () => {
      const key = await context.defineExtraField(kind);

      expect((await create({ extra: { [key]: null } })).extra).toEqual({});
    });
  });

  it('includes the definitions in the inventory', async () => {
    const definition = {
      name: 'Finish',
      type: 'choice',
      unit: null,
      defaultValue: '["silk"]',
      choices: ['matte', 'silk'],
      isMultiChoice: true,
    };
    const key = await context.defineExtraField('filament', definition);

    const { metadata } = await context.repository.fetchInventory();

    expect(metadata.extraFields.filament.filter((field) => field.key === key)).toEqual(
      context.capabilities.extraFieldDefinitions ? [{ key, ...definition }] : [],
    );
  });
});
