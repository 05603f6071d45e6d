import { defineMessages } from '../defineMessages';

export const spoolDetail = defineMessages({ en: {}, de: {} });
