import { defineMessages } from '../defineMessages';

export const nfc = defineMessages({
  en: {
    linkedTags: 'NFC tags',
    unlink: {
      action: 'Unlink',
      label: 'Unlink tag {{uid}}',
      title: 'Unlink this tag?',
      message: 'Tag {{uid}} will no longer open this spool. What is written on the tag stays.',
      success: 'Tag unlinked',
    },
  },
  de: {
    linkedTags: 'NFC-Tags',
    unlink: {
      action: 'Trennen',
      label: 'Tag {{uid}} trennen',
      title: 'Diesen Tag trennen?',
      message: 'Der Tag {{uid}} öffnet diese Spule dann nicht mehr. Sein Inhalt bleibt erhalten.',
      success: 'Tag getrennt',
    },
  },
});
