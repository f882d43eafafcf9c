import { agreementChecks } from './checks/agreement';
import { androidChecks } from './checks/android';
import { iosChecks } from './checks/ios';
import { syntaxChecks } from './checks/syntax';
import { voiceChecks } from './checks/voice';
import { widgetChecks } from './checks/widget';
import { openProject } from './project';

describe.each([
  ...syntaxChecks,
  ...androidChecks,
  ...iosChecks,
  ...agreementChecks,
  ...voiceChecks,
  ...widgetChecks,
])('$name', ({ check, planted }) => {
  test('holds', () => {
    check(openProject());
  });

  test.each(planted)('fails when, in %s, %s becomes "%s"', (...alteration) => {
    expect(() => check(openProject(...alteration))).toThrow();
  });
});
