import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {createNetwork} from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const library = jest.mocked(NetInfo);

beforeEach(() => jest.clearAllMocks());

it('turns the reachability request off before the first use', () => {
  createNetwork();

  expect(library.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(
    false,
  );
  expect(library.fetch).not.toHaveBeenCalled();
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected %s as online: %s', async (isConnected, expected) => {
  library.fetch.mockResolvedValueOnce({
    isConnected,
    isInternetReachable: false,
  } as NetInfoState);

  expect(await createNetwork().isOnline()).toBe(expected);
});
