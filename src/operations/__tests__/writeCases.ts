import {
  buildFilamentFields,
  buildSpoolFields,
  buildVendorFields,
} from '../../../dev/testing/fieldBuilders';
import { buildFilament, buildVendor } from '../../../dev/testing/recordBuilders';
import { getFilamentFields, getSpoolFields, getVendorFields } from '../../domain/editableFields';
import { createWeightChange, getWeightState } from '../../domain/weightChange';
import * as filaments from '../filaments';
import * as locations from '../locations';
import { logUsage } from '../logUsage';
import { markSpoolEmpty, measureSpool } from '../measureSpool';
import * as spools from '../spools';
import { undoWeightChange } from '../undoWeightChange';
import * as vendors from '../vendors';

const createFieldReader = (path, field) => (read) => read(path)[field];
const createCountReader = (path) => (read) => read(path).length;
const readRemainingWeight = createFieldReader('/spool/1', 'remaining_weight');
const readLocationSetting = (read) => JSON.parse(read('/setting/locations').value).join();

/**
 * Every write, on the inventory of `startFixture`. `run(repository, details, pendingAttempt)` has
 * the outcome `kind` and changes what `readState` returns from `states[0]` to `states[1]`.
 */
export const WRITE_CASES = [
  {
    name: 'logUsage',
    run: (repository, details, pendingAttempt) =>
      logUsage(repository, details, { amount: { value: 120, unit: 'g' } }, pendingAttempt),
    kind: 'recorded',
    readState: readRemainingWeight,
    states: [800, 680],
  },
  ...[
    { name: 'measureSpool with PUT', input: { grossWeightG: 600 } },
    { name: 'measureSpool with PATCH', input: { grossWeightG: 550, tareG: 200 } },
  ].map(({ name, input }) => ({
    name,
    run: (repository, details, pendingAttempt) =>
      measureSpool(repository, details, input, pendingAttempt),
    kind: 'recorded',
    readState: readRemainingWeight,
    states: [800, 350],
  })),
  {
    name: 'markSpoolEmpty',
    run: (repository, { spool }, pendingAttempt) =>
      markSpoolEmpty(repository, spool, pendingAttempt),
    kind: 'recorded',
    readState: readRemainingWeight,
    states: [800, 0],
  },
  {
    name: 'undoWeightChange',
    run(repository, { spool }) {
      const before = { ...getWeightState(spool), usedWeightG: 80, remainingWeightG: 920 };
      return undoWeightChange(repository, createWeightChange(before, spool));
    },
    kind: 'saved',
    readState: readRemainingWeight,
    states: [800, 920],
  },
  {
    name: 'createSpools',
    run: (repository, _details, pendingAttempt) =>
      spools.createSpools(repository, buildSpoolFields(), 1, pendingAttempt),
    kind: 'saved',
    readState: createCountReader('/spool'),
    states: [1, 2],
  },
  {
    name: 'duplicateSpool',
    run: spools.duplicateSpool,
    kind: 'saved',
    readState: createCountReader('/spool'),
    states: [1, 2],
  },
  {
    name: 'editSpool',
    run(repository, { spool }) {
      const loaded = getSpoolFields(spool);
      const weights = { ...loaded.weights, spoolWeightG: 180 };
      return spools.editSpool(repository, spool, loaded, { ...loaded, weights });
    },
    kind: 'saved',
    readState: createFieldReader('/spool/1', 'spool_weight'),
    states: [250, 180],
  },
  {
    name: 'moveSpool',
    run: (repository, { spool }) => spools.moveSpool(repository, spool, 'Box'),
    kind: 'saved',
    readState: createFieldReader('/spool/1', 'location'),
    states: ['Shelf', 'Box'],
  },
  {
    name: 'setSpoolArchived',
    run: (repository, { spool }) => spools.setSpoolArchived(repository, spool, true),
    kind: 'saved',
    readState: createFieldReader('/spool/1', 'archived'),
    states: [false, true],
  },
  {
    name: 'loadSpoolIntoPrinter',
    run: (repository, { spool }) => spools.loadSpoolIntoPrinter(repository, spool, 'Voron'),
    kind: 'saved',
    readState: createFieldReader('/spool/1', 'comment'),
    states: ['Dry [printer:MK4]', 'Dry [printer:Voron]'],
  },
  {
    name: 'unloadSpoolFromPrinter',
    run: (repository, { spool }) => spools.unloadSpoolFromPrinter(repository, spool),
    kind: 'saved',
    readState: createFieldReader('/spool/1', 'comment'),
    states: ['Dry [printer:MK4]', 'Dry'],
  },
  {
    name: 'deleteSpool',
    run: (repository, { spool }) => spools.deleteSpool(repository, spool),
    kind: 'deleted',
    readState: createCountReader('/spool'),
    states: [1, 0],
  },
  {
    name: 'createFilament',
    run: (repository, _details, pendingAttempt) =>
      filaments.createFilament(repository, buildFilamentFields({ vendorId: 1 }), pendingAttempt),
    kind: 'saved',
    readState: createCountReader('/filament'),
    states: [2, 3],
  },
  {
    name: 'editFilament',
    run(repository, { filament }) {
      const loaded = getFilamentFields(filament);
      return filaments.editFilament(repository, filament, loaded, { ...loaded, name: 'Ruby' });
    },
    kind: 'saved',
    readState: createFieldReader('/filament/1', 'name'),
    states: ['Lipstick', 'Ruby'],
  },
  {
    name: 'deleteFilament',
    run: (repository) => filaments.deleteFilament(repository, buildFilament({ id: 2 })),
    kind: 'deleted',
    readState: createCountReader('/filament'),
    states: [2, 1],
  },
  {
    name: 'createVendor',
    run: (repository, _details, pendingAttempt) =>
      vendors.createVendor(repository, buildVendorFields(), pendingAttempt),
    kind: 'saved',
    readState: createCountReader('/vendor'),
    states: [2, 3],
  },
  {
    name: 'editVendor',
    run(repository, { vendor }) {
      const loaded = getVendorFields(vendor);
      return vendors.editVendor(repository, vendor, loaded, { ...loaded, name: 'Apex' });
    },
    kind: 'saved',
    readState: createFieldReader('/vendor/1', 'name'),
    states: ['Acme', 'Apex'],
  },
  {
    name: 'deleteVendor',
    run: (repository) => vendors.deleteVendor(repository, buildVendor({ id: 2 })),
    kind: 'deleted',
    readState: createCountReader('/vendor'),
    states: [2, 1],
  },
  {
    name: 'addLocation',
    run: (repository) => locations.addLocation(repository, 'Box'),
    kind: 'added',
    readState: readLocationSetting,
    states: ['Empty', 'Empty,Box'],
  },
  {
    name: 'renameLocation',
    run: (repository) => locations.renameLocation(repository, 'Shelf', 'Box', { isResend: true }),
    kind: 'renamed',
    readState: createFieldReader('/spool/1', 'location'),
    states: ['Shelf', 'Box'],
  },
  {
    name: 'deleteLocation',
    run: (repository) => locations.deleteLocation(repository, 'Empty'),
    kind: 'deleted',
    readState: readLocationSetting,
    states: ['Empty', ''],
  },
  {
    name: 'moveSpools',
    run: (repository, { spool }) => locations.moveSpools(repository, [spool], 'Box'),
    kind: 'moved',
    readState: createFieldReader('/spool/1', 'location'),
    states: ['Shelf', 'Box'],
  },
];
