import { z } from 'zod';
import {
  createFilamanError,
  createMessageError,
  createOkReply,
  getRow,
  type Reply,
} from '../replies';
import { calculateGramsPerMillimetre, getWeightModel, serializeSpool } from '../serializers';
import { parseBody } from '../validation';
import type { Route, RouteRequest } from './route';
import { getSpool } from './spoolRoutes';

const usageSchema = z.object({
  use_weight: z.number().nullable().default(null),
  use_length: z.number().nullable().default(null),
});
const measurementSchema = z.object({ weight: z.number() });

function consumeFilament(request: RouteRequest): Reply {
  const { database, body } = request;
  const isFilaman = database.behavior === 'filaman';
  const { use_weight: weightG, use_length: lengthMm } = parseBody(usageSchema, body);
  if (weightG === null && lengthMm === null) {
    throw isFilaman
      ? createFilamanError(422, 'Either use_weight or use_length must be provided')
      : createMessageError(400, 'Either use_weight or use_length must be specified.');
  }
  if (weightG !== null && lengthMm !== null && !isFilaman) {
    throw createMessageError(400, 'Only specify either use_weight or use_length.');
  }
  const spool = getSpool(request);
  const filament = getRow(database, 'filament', database.filaments, spool.filament_id);
  const consumedG = weightG ?? (lengthMm ?? 0) * calculateGramsPerMillimetre(filament);
  getWeightModel(database).consumeWeight(spool, consumedG);
  return createOkReply(serializeSpool(database, spool));
}

function measureSpool(request: RouteRequest): Reply {
  const { database, parameters, body } = request;
  const { weight: grossG } = parseBody(measurementSchema, body);
  if (database.behavior !== 'filaman' && !database.spools.has(Number(parameters[0]))) {
    throw createMessageError(400, 'Spool not found.');
  }
  const spool = getSpool(request);
  const filament = getRow(database, 'filament', database.filaments, spool.filament_id);
  getWeightModel(database).measureSpool(spool, grossG, filament, database);
  return createOkReply(serializeSpool(database, spool));
}

export const USAGE_ROUTES: Route[] = [
  { path: /^\/spool\/(\d+)\/use$/, methods: { PUT: consumeFilament } },
  { path: /^\/spool\/(\d+)\/measure$/, methods: { PUT: measureSpool } },
];
