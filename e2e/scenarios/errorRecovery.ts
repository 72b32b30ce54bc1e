import {pressControl, type Scenario} from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'error-recovery',
    expectedProblem: /Rendering failed/,
    async setUp(page) {
      await page.evaluate(
        "preview.services.pickers = {TimePicker() { throw new Error('Rendering failed'); }}",
      );
      await pressControl(page, 'Alarm');
      await pressControl(page, 'Add alarm');
      await page.getByText('Something went wrong').waitFor();
    },
  },
];
