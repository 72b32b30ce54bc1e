import {screen, within} from '@testing-library/react-native';
import {openClock} from '../clock/clockSteps';

it('shows the time, the moon and "Weather unavailable" when offline', async () => {
  const {services} = await openClock({
    startTime: '2027-01-14T22:47:00',
    prepare: ({network}) => (network.isConnected = false),
  });

  const face = within(screen.getByTestId('clockFace'));
  expect(face.getByText('22:47')).toBeOnTheScreen();
  expect(face.getByText('First Quarter · 47%')).toBeOnTheScreen();
  expect(face.getByText('Weather unavailable')).toBeOnTheScreen();
  expect(services.weatherProvider.requests).toEqual([]);
});
