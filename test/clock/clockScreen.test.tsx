import {fireEvent, screen} from '@testing-library/react-native';
import {StatusBar} from 'react-native';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {playSound} from '../../src/redux/thunks/playerThunks';
import {turnScreenOff, turnScreenOn} from '../createTestStore';
import {dragSlider, pressControl, restartApp} from '../renderApp';
import {advanceTime, runAndSettle} from '../testClock';
import {exitClock, openClock, queryControls, showControls} from './clockSteps';

const getFace = () => screen.getByTestId('clockFace');

describe('the face', () => {
  it('changes on the minute', async () => {
    await openClock({startTime: '2027-01-14T22:47:40'});

    await advanceTime(19_999);
    expect(screen.getByText('22:47')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText('22:48')).toBeOnTheScreen();
  });

  it('follows a 12-hour phone', async () => {
    await openClock({
      startTime: '2027-01-14T00:05:00',
      locale: {uses24HourClock: false},
    });

    expect(screen.getByRole('heading', {name: '12:05 AM'})).toBeOnTheScreen();
  });

  it('is right as soon as the screen turns on again', async () => {
    const {services} = await openClock({startTime: '2027-01-14T22:00:00'});
    await turnScreenOff(services);
    await advanceTime(3 * HOUR_MS);

    await turnScreenOn(services);

    expect(screen.getByText('01:00')).toBeOnTheScreen();
    expect(screen.getByText('Friday 15 January')).toBeOnTheScreen();
  });

  it('shifts on both axes as time passes', async () => {
    await openClock();
    const getTransform = () => getFace().props.style.at(-1).transform;
    const [initialX, initialY] = getTransform();

    await advanceTime(10 * MINUTE_MS);

    const [x, y] = getTransform();
    expect(x).not.toEqual(initialX);
    expect(y).not.toEqual(initialY);
  });

  it('counts the timer down without rendering the rest again', async () => {
    const {store} = await openClock();
    await runAndSettle(() => store.dispatch(playSound('gentle_rain')));
    await showControls();
    await pressControl('Timer');
    await pressControl('30 min', 'radio');
    await pressControl('Close');
    await advanceTime(10_000);
    const faceProps = getFace().props;

    await advanceTime(40_000);

    expect(screen.getByLabelText('Sleep timer, 29:10 left')).toBeOnTheScreen();
    expect(getFace().props).toBe(faceProps);
  });
});

describe('the display', () => {
  it('stays awake with its system bars hidden', async () => {
    const {services} = await openClock();

    expect(services.display).toMatchObject({
      isAwake: true,
      isNavigationBarHidden: true,
    });
    expect(screen.UNSAFE_getByType(StatusBar).props.hidden).toBe(true);
  });

  it.each([
    ['on Exit', exitClock],
    ['in the background', turnScreenOff],
  ])('is released %s', async (_description, leaveClock) => {
    const {services} = await openClock();

    await leaveClock(services);

    expect(services.display).toMatchObject({
      isAwake: false,
      isNavigationBarHidden: false,
    });
  });
});

describe('the controls', () => {
  beforeEach(() => openClock());

  it('are hidden until a tap', () => {
    expect(queryControls()).not.toBeOnTheScreen();
  });

  it('appear on a tap on the time', () => {
    fireEvent.press(screen.getByText('22:00'));

    expect(queryControls()).toBeOnTheScreen();
  });

  it('show for 5 s', async () => {
    await showControls();

    await advanceTime(4999);
    expect(queryControls()).toBeOnTheScreen();
    await advanceTime(1);
    expect(queryControls()).not.toBeOnTheScreen();
  });

  it('stay for 5 s after each use', async () => {
    await showControls();
    await advanceTime(4000);

    await dragSlider('Brightness', 40);
    await advanceTime(4999);

    expect(queryControls()).toBeOnTheScreen();
  });

  it('stay while a finger rests on them', async () => {
    await showControls();

    fireEvent(queryControls(), 'touchStart');
    await advanceTime(20_000);
    expect(queryControls()).toBeOnTheScreen();
    fireEvent(queryControls(), 'touchEnd');
    await advanceTime(5000);
    expect(queryControls()).not.toBeOnTheScreen();
  });

  it('are still there when the timer sheet closes', async () => {
    await showControls();
    await pressControl('Timer');
    await advanceTime(20_000);

    await pressControl('Close');

    expect(queryControls()).toBeOnTheScreen();
  });

  it('stay when a screen reader opened them', async () => {
    fireEvent(
      screen.getByRole('button', {name: 'Show controls'}),
      'accessibilityAction',
      {nativeEvent: {actionName: 'activate'}},
    );

    await advanceTime(20_000);

    expect(queryControls()).toBeOnTheScreen();
  });

  it('colour the time by hue', async () => {
    await showControls();

    await dragSlider('Hue', 120);

    expect(screen.getByText('22:00')).toHaveStyle({color: '#66FF66'});
    expect(screen.queryByRole('radio', {checked: true})).not.toBeOnTheScreen();
  });
});

it('keeps the colour and the brightness across a restart', async () => {
  const {services} = await openClock();
  await showControls();
  await pressControl('Blue', 'radio');
  await dragSlider('Brightness', 10);

  await restartApp(services);
  await pressControl('Clock');

  expect(screen.getByText('22:00')).toHaveStyle({color: '#80A8FF'});
  expect(getFace()).toHaveStyle({opacity: 0.1});
});
