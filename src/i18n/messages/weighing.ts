import { defineMessages } from '../defineMessages';

export const weighing = defineMessages({ en: {}, de: {} });
