import { defineMessages } from '../defineMessages';

export const nfc = defineMessages({ en: {}, de: {} });
