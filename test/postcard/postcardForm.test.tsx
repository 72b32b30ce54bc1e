import {screen} from '@testing-library/react-native';
import {Moon} from '../../src/components/scenes/Moon';
import {deferNextCall} from '../clock/deferNextCall';
import {fakePickers} from '../fakes/fakePickers';
import {pressControl, typeText} from '../renderApp';
import {advanceTime} from '../testClock';
import {
  generatePostcard,
  openPostcard,
  queryCard,
  searchPlace,
} from './postcardSteps';

const getPlaceField = () => screen.getByRole('button', {name: /^Birth place/});

async function leaveScreen() {
  await pressControl('Back');
  await advanceTime(1000);
}

describe('the birth date', () => {
  it('runs from 1900-01-01 to today', async () => {
    await openPostcard({startTime: '2027-01-14T23:59:00'});

    expect(screen.UNSAFE_getByType(fakePickers.DatePicker).props).toMatchObject(
      {
        minimumDate: '1900-01-01',
        maximumDate: '2027-01-14',
      },
    );
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'gives the same card on a phone in %s',
    async timeZone => {
      globalThis.setTimeZone(timeZone);
      await openPostcard();

      await generatePostcard({birthDate: '1969-07-20', city: 'Sydney'});

      expect(queryCard()).toHaveAccessibleName(
        'Waxing Crescent, 31% illuminated, 20 July 1969 · Sydney',
      );
    },
  );
});

describe('the birth place', () => {
  it('is asked for when Generate finds it missing', async () => {
    await openPostcard();

    await pressControl('Generate');
    expect(screen.getByLabelText('Town or city')).toBeOnTheScreen();
    await pressControl('Close');

    expect(screen.getByText('Choose a birth place first.')).toBeOnTheScreen();
    expect(queryCard()).not.toBeOnTheScreen();
  });

  it('suggests the nearest larger town when nothing matches', async () => {
    await openPostcard();

    await searchPlace('Little Snoring');

    expect(screen.getByText(/Try the nearest larger town/)).toBeOnTheScreen();
  });

  it.each([
    ['Sydney', true],
    ['Lisbon', false],
  ])('in %s sets isMirrored to %p', async (city, isMirrored) => {
    await openPostcard();

    await generatePostcard({city});

    expect(queryCard().findByType(Moon).props.isMirrored).toBe(isMirrored);
  });
});

describe('the current location', () => {
  async function pressCurrentLocation() {
    await searchPlace('');
    await pressControl(/^Use current location/);
  }

  it.each([
    [{lat: 51.50735, lon: -0.12776}, 'London, United Kingdom'],
    [{lat: 64.25, lon: -21.4}, 'Near Reykjavík, Iceland'],
    [{lat: -54.2811, lon: -36.5092}, '54.28° S, 36.51° W'],
  ])('%p is named "%s"', async (coordinates, expectedName) => {
    const {services} = await openPostcard();
    services.location.coordinates = coordinates;

    await pressCurrentLocation();

    expect(getPlaceField()).toHaveTextContent(expectedName);
  });

  it('offers the settings after a refusal', async () => {
    const {services} = await openPostcard();
    services.permissions.promptAnswer = 'denied';

    await pressCurrentLocation();
    await pressControl('Open settings');

    expect(services.permissions.openedSettings).toEqual(['location']);
  });

  it('says so when there is no fix', async () => {
    const {services} = await openPostcard();
    services.location.coordinates = null;

    await pressCurrentLocation();

    expect(screen.getByText(/Couldn’t find your location/)).toBeOnTheScreen();
  });

  it('does not replace a place that was chosen while waiting for the fix', async () => {
    const {services} = await openPostcard();
    const deliverFix = deferNextCall(services.location, 'getCoordinates');
    await pressCurrentLocation();
    await typeText('Town or city', 'Lisbon');
    await pressControl(/^Lisbon/);

    await deliverFix();

    expect(getPlaceField()).toHaveTextContent('Lisbon, Portugal');
  });

  it('is not sent for weather when it was allowed only for a postcard', async () => {
    const {services} = await openPostcard();
    await pressCurrentLocation();
    await leaveScreen();

    await pressControl('Clock');

    expect(services.weatherProvider.requests).toEqual([]);
  });
});

describe('the caption', () => {
  it('appears on the card without stray spaces', async () => {
    await openPostcard();

    await generatePostcard({caption: '  Hello,   {{date}} 🌙 '});

    expect(queryCard()).toHaveAccessibleName(
      /illuminated, Hello, {{date}} 🌙, 23/,
    );
  });

  it('is refused, and kept, at 41 characters', async () => {
    await openPostcard();

    await generatePostcard({caption: 'a'.repeat(41)});

    expect(screen.getByText('41/40')).toBeOnTheScreen();
    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
    expect(queryCard()).not.toBeOnTheScreen();
  });
});

it('returns to the filled form on Edit', async () => {
  await openPostcard();
  await generatePostcard({caption: 'Hello'});

  await pressControl(/Edit$/);

  expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  expect(getPlaceField()).toHaveTextContent('Lisbon, Portugal');
});

it('keeps typed text when the user leaves the screen', async () => {
  await openPostcard();
  await typeText('Caption (optional)', 'Hello');
  await leaveScreen();

  await pressControl('Moon Postcard');

  expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
});
