import {screen} from '@testing-library/react-native';
import {upsertMix} from '../../src/redux/slices/mixesSlice';
import {setTimer} from '../../src/redux/slices/playerSlice';
import {dragSlider, pressControl, renderApp} from '../renderApp';
import {advanceTime} from '../testClock';

/** A host element gets a new props object each time its component renders. */
function captureListAndSceneProps() {
  const options = {includeHiddenElements: true};
  const elements = [
    ...screen.getAllByRole('button', {
      name: /^(Play .+|Add .+ to mix|Kids Zone)/,
      ...options,
    }),
    ...screen.root.findAll(
      node => node.type === 'RNSVGPath' || node.type === 'RNSVGRect',
    ),
  ];
  return new Set(elements.map(element => element.props));
}

async function countRerendersDuring(action) {
  const {dispatch} = await renderApp();
  await dispatch(
    upsertMix({
      id: 'a',
      name: 'Rain',
      items: [{soundId: 'gentle_rain', volume: 40}],
    }),
  );
  await pressControl('Play Rain');
  await dispatch(setTimer(30));
  await pressControl(/Relax & Sleep/);
  await pressControl(/^Open player/);
  await advanceTime(2000);
  const propsBefore = captureListAndSceneProps();

  await action();

  return [...captureListAndSceneProps()].filter(
    props => !propsBefore.has(props),
  ).length;
}

it('re-renders no list or scene during a slider drag', async () => {
  expect(
    await countRerendersDuring(() => dragSlider('Gentle rain volume', 55)),
  ).toBe(0);
});

it('re-renders no list or scene on a timer tick', async () => {
  expect(await countRerendersDuring(() => advanceTime(3000))).toBe(0);
});
