import {fireEvent, render, screen, within} from '@testing-library/react-native';
import {App} from '../src/App';
import {createTestStore, restartStore} from './createTestStore';
import {runAndSettle} from './testClock';

async function mountApp(app) {
  render(<App services={app.services} store={app.store} />);
  await runAndSettle();
  return app;
}

/** The whole app on Home, with the real store. Takes the options of `createTestStore`. */
export async function renderApp(options) {
  return mountApp(await createTestStore(options));
}

/** Takes the options of `restartStore`. */
export async function restartApp(services, options) {
  screen.unmount();
  return mountApp(await restartStore(services, options));
}

/** Queries what the user can reach: the open sheet, or else the screen. */
export function withinTopLayer() {
  return within(screen.queryByTestId('Modal') ?? screen.root);
}

/** Presses the first reachable control with this name. */
export function pressControl(name, role = 'button') {
  const [control] = withinTopLayer().getAllByRole(role, {name});
  return runAndSettle(() => fireEvent.press(control));
}

export function typeText(label, text) {
  return runAndSettle(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export function dragSlider(name, value) {
  const [nativeSlider] = withinTopLayer()
    .getByRole('adjustable', {name})
    .findAll(node => node.props.onValueChange);
  return runAndSettle(() => nativeSlider.props.onValueChange(value));
}
