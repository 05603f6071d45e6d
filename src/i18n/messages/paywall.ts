import { defineMessages } from '../defineMessages';

export const paywall = defineMessages({ en: {}, de: {} });
