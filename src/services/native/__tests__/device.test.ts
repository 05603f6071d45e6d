import { addNetworkStateListener } from 'expo-network';

import { device } from '../device';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));

const OFFLINE = { isConnected: false, type: 'NONE' };
const WIFI = { isConnected: true, isInternetReachable: false, type: 'WIFI' };
const CELLULAR = { isConnected: true, isInternetReachable: true, type: 'CELLULAR' };

it.each([
  ['losing the network', [OFFLINE], 1],
  ['joining Wi-Fi without internet', [OFFLINE, WIFI], 2],
  ['repeated events of one network', [WIFI, WIFI], 1],
  ['switching from cellular to Wi-Fi', [CELLULAR, WIFI], 2],
  ['joining the same network again', [WIFI, OFFLINE, WIFI], 3],
])('counts the network changes for %s', (_name, states, expectedCount) => {
  const listener = jest.fn();
  device.subscribeToNetworkChange(listener);
  states.forEach(addNetworkStateListener.mock.lastCall[0]);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
