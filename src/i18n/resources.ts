import type { Language } from '../domain/settings';
import { catalog } from './messages/catalog';
import { common } from './messages/common';
import { dashboard } from './messages/dashboard';
import { errors } from './messages/errors';
import { forms } from './messages/forms';
import { nfc } from './messages/nfc';
import { onboarding } from './messages/onboarding';
import { paywall } from './messages/paywall';
import { records } from './messages/records';
import { scan } from './messages/scan';
import { serverSetup } from './messages/serverSetup';
import { settings } from './messages/settings';
import { spoolDetail } from './messages/spoolDetail';
import { spoolList } from './messages/spoolList';
import { sync } from './messages/sync';
import { weighing } from './messages/weighing';

const AREAS = {
  catalog,
  common,
  dashboard,
  errors,
  forms,
  nfc,
  onboarding,
  paywall,
  records,
  scan,
  serverSetup,
  settings,
  spoolDetail,
  spoolList,
  sync,
  weighing,
};

export type Messages = { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] };

export function getMessages(language: Language): Messages {
  const entries = Object.entries(AREAS).map(([area, messages]) => [area, messages[language]]);
  return Object.fromEntries(entries) as Messages;
}
