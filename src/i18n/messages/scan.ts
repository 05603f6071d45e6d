import { defineMessages } from '../defineMessages';

export const scan = defineMessages({ en: {}, de: {} });
