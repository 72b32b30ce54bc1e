import {createLocation} from './location';

const mockGetCurrentPosition = jest.fn();

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: (...args: unknown[]) => mockGetCurrentPosition(...args),
}));

it('resolves with the coordinates', async () => {
  mockGetCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({coords: {latitude: 51.5, longitude: -0.13}}),
  );

  expect(await createLocation().getCoordinates()).toEqual({
    lat: 51.5,
    lon: -0.13,
  });
});

it('rejects without a fix', async () => {
  mockGetCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({code: 3, message: 'Timed out'}),
  );

  await expect(createLocation().getCoordinates()).rejects.toThrow('Timed out');
});

it('asks with a timeout and without a system dialog', () => {
  createLocation().getCoordinates();

  expect(mockGetCurrentPosition.mock.lastCall[2]).toMatchObject({
    timeout: 15_000,
    showLocationDialog: false,
  });
});
