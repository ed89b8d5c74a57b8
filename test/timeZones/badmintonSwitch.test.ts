import { execFileSync } from 'node:child_process';

/** Runs in a new process, because setting `process.env.TZ` inside Jest has no effect. */
function selectRuleVersionsInZone(timeZone: string, instants: readonly string[]): unknown {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', 'printRuleVersions.ts', ...instants],
    { cwd: __dirname, env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

it.each([
  ['Pacific/Kiritimati', '+14:00'],
  ['Asia/Kathmandu', '+05:45'],
  ['UTC', '+00:00'],
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Pago_Pago', '-11:00'],
])('switches badminton to 3x15 at local midnight in %s (UTC%s)', (timeZone, utcOffset) => {
  const instants = [`2027-01-03T23:59:00${utcOffset}`, `2027-01-04T00:00:00${utcOffset}`];

  expect(selectRuleVersionsInZone(timeZone, instants)).toEqual(['badminton-21', 'badminton-3x15']);
});
