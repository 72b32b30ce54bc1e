import {fireEvent, screen} from '@testing-library/react-native';
import {pressControl, renderApp, typeText} from '../renderApp';
import {runAndSettle} from '../testClock';

export async function openPostcard(options) {
  const app = await renderApp(options);
  await pressControl('Moon Postcard');
  return app;
}

export async function searchPlace(query) {
  await pressControl(/^Birth place/);
  await typeText('Town or city', query);
}

/** Fills the open form in, taking the first result for `city`, and presses Generate. */
export async function generatePostcard({
  birthDate = '1991-06-23',
  city = 'Lisbon',
  caption = '',
} = {}) {
  await runAndSettle(() =>
    fireEvent(screen.getByLabelText('Birth date'), 'change', birthDate),
  );
  await searchPlace(city);
  await pressControl(new RegExp(`^${city}`));
  await typeText('Caption (optional)', caption);
  await pressControl('Generate');
}

export const queryCard = () => screen.queryByRole('img');
