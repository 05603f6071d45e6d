import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';

import { fetchUncached } from '../fetchUncached';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const EXPECTED_HEADERS = {
  ios: { 'X-Token': 'abc', 'Cache-Control': 'no-cache, no-store' },
  android: { 'X-Token': 'abc', 'Cache-Control': 'no-cache, no-store', Connection: 'close' },
};

it('bypasses the HTTP cache, and connection reuse on Android', async () => {
  await fetchUncached('http://nas/api', { redirect: 'manual', headers: { 'X-Token': 'abc' } });

  expect(fetch).toHaveBeenCalledWith('http://nas/api', {
    redirect: 'manual',
    headers: EXPECTED_HEADERS[Platform.OS as 'ios' | 'android'],
  });
});
