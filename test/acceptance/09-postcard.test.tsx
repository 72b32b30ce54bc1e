import {pressControl} from '../renderApp';
import {
  generatePostcard,
  openPostcard,
  queryCard,
} from '../postcard/postcardSteps';

const LONDON_BIRTH = {birthDate: '2000-01-06', city: 'London'};

it('shows a New Moon under 2% for 2000-01-06 at latitude 51.5', async () => {
  await openPostcard();

  await generatePostcard(LONDON_BIRTH);

  expect(queryCard()).toHaveAccessibleName(
    'New Moon, 0% illuminated, 6 January 2000 · London',
  );
});

it('opens the share sheet with a PNG of 1080 px width', async () => {
  const {services} = await openPostcard();
  await generatePostcard(LONDON_BIRTH);

  await pressControl('Share');

  expect(services.imageFiles.capturedSizes).toEqual([
    {width: 1080, height: 1530},
  ]);
  expect(services.imageFiles.sharedImages).toEqual([
    {uri: 'file:///cache/capture-1.png', fileName: 'moon-2000-01-06.png'},
  ]);
});
