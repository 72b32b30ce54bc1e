import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import axe from 'axe-core';
import {startPreview} from './preview';
import {loadScenarios, openScenario} from './scenario';

const getAxeOptions = ({isDimmed}) => ({
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  rules: {
    // A keyboard rule for browsers; a phone's screen reader scrolls without focus.
    'scrollable-region-focusable': {enabled: false},
    'color-contrast': {enabled: !isDimmed},
  },
});

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

for (const scenario of loadScenarios()) {
  for (const theme of ['night', 'day']) {
    test(`${scenario.name} (${theme}) has no axe violation, console error or outside request`, async () => {
      const {page, problems} = await openScenario(preview, scenario, theme);
      await page.clock.resume();
      await page.evaluate(axe.source);

      const {violations} = await page.evaluate(
        options => window.axe.run(options),
        getAxeOptions(scenario),
      );
      await page.context().close();

      const violationTexts = violations.flatMap(({id, nodes}) =>
        nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
      );
      assert.deepEqual([...violationTexts, ...problems], []);
    });
  }
}
