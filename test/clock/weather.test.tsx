import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {deleteAllData} from '../../src/redux/thunks/storageThunks';
import {turnScreenOff} from '../createTestStore';
import {pressControl, renderApp, restartApp} from '../renderApp';
import {advanceTime, runAndSettle} from '../testClock';
import {exitClock, openClock, showControls} from './clockSteps';
import {deferNextCall} from './deferNextCall';

const CREDIT = 'Weather data by Open-Meteo.com';

async function toggleWeather() {
  await showControls();
  await pressControl('Weather', 'switch');
}

describe('a reading', () => {
  it('shows the temperature and the condition', async () => {
    await openClock();

    expect(screen.getByLabelText('4°C, partly cloudy')).toHaveTextContent(
      '4°C',
    );
  });

  it("uses the phone's temperature unit", async () => {
    await openClock({locale: {temperatureUnit: 'fahrenheit'}});

    expect(screen.getByText('39°F')).toBeOnTheScreen();
  });

  it('names no condition for an unknown code', async () => {
    await openClock({
      prepare: ({weatherProvider}) =>
        (weatherProvider.conditions.conditionCode = 42),
    });

    expect(screen.getByLabelText('4°C, outside')).toBeOnTheScreen();
  });

  it('links to Open-Meteo, but not on the tap that shows the controls', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue();
    await openClock();

    await pressControl(CREDIT, 'link');
    expect(Linking.openURL).not.toHaveBeenCalled();
    await pressControl(CREDIT, 'link');
    expect(Linking.openURL).toHaveBeenCalledWith('https://open-meteo.com/');
  });
});

describe('requests', () => {
  it('wait for consent even when location is already granted', async () => {
    const {services} = await renderApp({permissions: {location: 'granted'}});

    await pressControl('Clock');

    expect(services.weatherProvider.requests).toEqual([]);
  });
  it('hold coordinates rounded to 2 decimals', async () => {
    const {services} = await openClock();

    expect(services.weatherProvider.requests).toEqual([
      {lat: 51.51, lon: -0.13},
    ]);
  });

  it.each([
    ['success', false],
    ['timeout', true],
  ])('wait 30 minutes after a %s', async (_description, isTimingOut) => {
    const {services} = await openClock({
      prepare: ({weatherProvider}) =>
        (weatherProvider.isTimingOut = isTimingOut),
    });

    await advanceTime(30 * MINUTE_MS - 1);
    expect(services.weatherProvider.requests).toHaveLength(1);
    await advanceTime(1);
    expect(services.weatherProvider.requests).toHaveLength(2);
  });

  it('keep that interval across a restart', async () => {
    const {services} = await openClock();

    await restartApp(services, {closedForMs: 29 * MINUTE_MS});
    await pressControl('Clock');

    expect(services.weatherProvider.requests).toHaveLength(1);
    expect(screen.getByText('4°C')).toBeOnTheScreen();
  });

  it('are not made before the Clock opens', async () => {
    const {services} = await renderApp({permissions: {location: 'granted'}});

    await advanceTime(HOUR_MS);

    expect(services.weatherProvider.requests).toEqual([]);
  });

  it.each([
    ['after Exit', exitClock],
    ['in the background', turnScreenOff],
    ['with weather off', toggleWeather],
  ])('stop %s', async (_description, stopWeather) => {
    const {services} = await openClock();

    await stopWeather(services);
    await advanceTime(HOUR_MS);

    expect(services.weatherProvider.requests).toHaveLength(1);
  });

  it('are not made for a fix that arrives after Exit', async () => {
    let deliverFix;
    const {services} = await openClock({
      prepare: ({location}) =>
        (deliverFix = deferNextCall(location, 'getCoordinates')),
    });

    await exitClock();
    await deliverFix();

    expect(services.weatherProvider.requests).toEqual([]);
  });

  it('start within a minute of the connection returning', async () => {
    const {services} = await openClock({
      prepare: ({network}) => (network.isConnected = false),
    });

    services.network.isConnected = true;
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('4°C')).toBeOnTheScreen();
  });

  it('do not poll the position when there is no fix', async () => {
    const {services} = await openClock({
      prepare: ({location}) =>
        jest
          .spyOn(location, 'getCoordinates')
          .mockRejectedValue(new Error('No fix')),
    });

    await advanceTime(29 * MINUTE_MS);

    expect(services.location.getCoordinates).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
  });
});

describe('the cache', () => {
  it('outlasts failed requests, and expires at 3 hours with the Clock open', async () => {
    const {services} = await openClock({startTime: '2027-01-14T22:00:20'});
    services.weatherProvider.isTimingOut = true;

    await advanceTime(3 * HOUR_MS - 1);
    expect(screen.getByText('4°C')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.queryByText('4°C')).not.toBeOnTheScreen();
    expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
  });

  it('is shown with its time while offline', async () => {
    const {services} = await openClock();

    services.network.isConnected = false;
    await advanceTime(HOUR_MS);

    expect(screen.getByText('4°C')).toBeOnTheScreen();
    expect(
      screen.getByText('Weather unavailable · updated 22:00'),
    ).toBeOnTheScreen();
  });

  it('stays empty when a reply arrives after "Delete all my data"', async () => {
    let deliverReply;
    const {store} = await openClock({
      prepare: ({weatherProvider}) =>
        (deliverReply = deferNextCall(weatherProvider, 'fetchConditions')),
    });
    await exitClock();

    await runAndSettle(() => store.dispatch(deleteAllData()));
    await deliverReply();

    expect(store.getState().clock).toMatchObject({
      weatherCache: null,
      lastWeatherAttemptAt: null,
    });
  });
});

describe('without the location permission', () => {
  async function openWeatherSheet(promptAnswer = 'granted') {
    const app = await openClock({permissions: {}});
    app.services.permissions.promptAnswer = promptAnswer;
    await toggleWeather();
    return app;
  }

  it('reads "Weather unavailable" and asks for nothing', async () => {
    const {services} = await openClock({permissions: {}});

    expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
    expect(services.permissions.requestedNames).toEqual([]);
    expect(services.weatherProvider.requests).toEqual([]);
  });

  it('gives the reason before the system prompt', async () => {
    const {services} = await openWeatherSheet();

    expect(screen.getByText(/sends it to Open-Meteo/)).toBeOnTheScreen();
    expect(services.permissions.requestedNames).toEqual([]);
  });

  it('shows the weather once the user allows it', async () => {
    await openWeatherSheet();

    await pressControl('Show weather');

    expect(screen.getByText('4°C')).toBeOnTheScreen();
  });

  it('offers the settings after a refusal', async () => {
    const {services} = await openWeatherSheet('denied');

    await pressControl('Show weather');
    await pressControl('Open settings');

    expect(services.permissions.openedSettings).toEqual(['location']);
  });

  it('can hide the weather line', async () => {
    await openWeatherSheet();

    await pressControl('Hide weather');

    expect(screen.queryByText('Weather unavailable')).not.toBeOnTheScreen();
  });
});
