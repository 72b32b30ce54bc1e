import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import axe from 'axe-core';
import {updateSettings} from '../src/redux/slices/settingsSlice';
import {startPreview} from './preview';
import {loadScenarios, openScenario} from './scenario';

async function listViolations(page, {isDimmed}) {
  const options = {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    rules: {
      // A keyboard rule for browsers; a phone's screen reader scrolls without focus.
      'scrollable-region-focusable': {enabled: false},
      'color-contrast': {enabled: !isDimmed},
    },
  };
  const {violations} = await page.evaluate(
    axeOptions => window.axe.run(axeOptions),
    options,
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

describe(
  'no axe violation, console error or outside request, in either theme',
  {concurrency: 2},
  () => {
    for (const scenario of loadScenarios()) {
      test(scenario.name, async context => {
        const {page, problems} = await openScenario(preview, scenario);
        context.after(() => page.context().close());
        await page.clock.resume();
        await page.evaluate(axe.source);

        const nightViolations = await listViolations(page, scenario);
        await page.evaluate(
          action => window.preview.store.dispatch(action),
          updateSettings({theme: 'day'}),
        );
        const dayViolations = await listViolations(page, scenario);
        const unexpectedProblems = problems.filter(
          problem => !scenario.expectedProblem?.test(problem),
        );

        assert.deepEqual(
          [...nightViolations, ...dayViolations, ...unexpectedProblems],
          [],
        );
      });
    }
  },
);
