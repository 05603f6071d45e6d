import { defineMessages } from '../defineMessages';

export const serverSetup = defineMessages({ en: {}, de: {} });
