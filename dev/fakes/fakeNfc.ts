import { createNfcClient } from '../../src/services/createNfcClient';
import { NfcClientError, type NfcAvailability, type NfcClient } from '../../src/services/nfcClient';
import type { NfcDriver } from '../../src/services/nfcDriver';
import { encodeRecords, getTagRecords, type FakeTag } from './fakeTag';

export { createFakeTag, getTagText, type FakeTag } from './fakeTag';

export interface FakeNfc extends NfcClient {
  setAvailability(availability: NfcAvailability): void;
  /** Gives `tag` to the waiting session, or else to the next one. It leaves when that session ends. */
  presentTag(tag: FakeTag): void;
  /** Ends the waiting session as if no tag had arrived in time. */
  triggerTimeout(): void;
  isWaitingForTag(): boolean;
  /** True from the request for a tag until the hardware is released. */
  isSessionOpen(): boolean;
  getOpenSettingsCount(): number;
}

interface TagRequest {
  resolve(tag: FakeTag): void;
  reject(error: NfcClientError): void;
}

/**
 * The app's own session logic on simulated hardware. With `hasSystemSheet` it behaves as iOS,
 * which cannot format tags.
 */
export function createFakeNfc({ hasSystemSheet = false } = {}): FakeNfc {
  let availability: NfcAvailability = 'ready';
  let nextTag: FakeTag | null = null;
  let connectedTag: FakeTag | null = null;
  let request: TagRequest | null = null;
  let openSettingsCount = 0;

  function getConnectedTag(): FakeTag {
    if (!connectedTag) throw new NfcClientError('tagLost');
    return connectedTag;
  }

  function deliverTag(): void {
    if (!request || !nextTag) return;
    connectedTag = nextTag;
    request.resolve(nextTag);
    request = null;
    nextTag = null;
  }

  function rejectRequest(code: 'cancelled' | 'timeout'): void {
    request?.reject(new NfcClientError(code));
    request = null;
  }

  const driver: NfcDriver = {
    hasSystemSheet,
    getAvailability: async () => availability,
    async openSettings() {
      openSettingsCount += 1;
    },
    async connectTag() {
      const tag = await new Promise<FakeTag>((resolve, reject) => {
        request = { resolve, reject };
        deliverTag();
      });
      return { uid: tag.uid, needsFormatting: !tag.isFormatted && !hasSystemSheet };
    },
    async getCapabilities() {
      const { isFormatted, isLocked, capacity } = getConnectedTag();
      return isFormatted ? { isWritable: !isLocked, capacity } : null;
    },
    async readRecords() {
      const tag = getConnectedTag();
      if (!tag.isFormatted || tag.fault === 'unreadable') throw new NfcClientError('failed');
      return getTagRecords(tag);
    },
    async writeRecord(record) {
      const tag = getConnectedTag();
      const bytes = encodeRecords([record]);
      if (tag.fault === 'removedMidWrite') {
        tag.bytes = bytes.slice(0, Math.floor(bytes.length / 2));
        throw new NfcClientError('tagLost');
      }
      tag.bytes = tag.fault === 'corruptOnWrite' ? [...bytes.slice(0, -1), 0] : bytes;
    },
    async formatTag() {
      // The tag stays in range, so the next request finds it at once.
      nextTag = Object.assign(getConnectedTag(), { isFormatted: true, bytes: [] });
    },
    async release() {
      rejectRequest('cancelled');
      connectedTag = null;
    },
  };

  return {
    ...createNfcClient(driver),
    setAvailability(value) {
      availability = value;
    },
    presentTag(tag) {
      nextTag = tag;
      deliverTag();
    },
    triggerTimeout: () => rejectRequest('timeout'),
    isWaitingForTag: () => request !== null,
    isSessionOpen: () => request !== null || connectedTag !== null,
    getOpenSettingsCount: () => openSettingsCount,
  };
}
