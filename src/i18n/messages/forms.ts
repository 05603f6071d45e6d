import { defineMessages } from '../defineMessages';

export const forms = defineMessages({ en: {}, de: {} });
