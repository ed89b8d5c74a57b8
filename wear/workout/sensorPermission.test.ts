import { TestWatch } from '../test/testWatch';

const ACTIVITY_RECOGNITION = 'android.permission.ACTIVITY_RECOGNITION';
const BODY_SENSORS = 'android.permission.BODY_SENSORS';
const POST_NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS';
const READ_HEART_RATE = 'android.permission.health.READ_HEART_RATE';

it.each([
  [35, BODY_SENSORS],
  [36, READ_HEART_RATE],
])('requests heart rate on API level %i as %s', async (apiLevel, heartRatePermission) => {
  const { recorder, device } = new TestWatch(apiLevel);

  await recorder.requestPermission();

  expect(device.grantedPermissions).toEqual([
    heartRatePermission,
    ACTIVITY_RECOGNITION,
    POST_NOTIFICATIONS,
  ]);
});

it.each([
  ['denied', BODY_SENSORS],
  ['denied', ACTIVITY_RECOGNITION],
  ['granted', POST_NOTIFICATIONS],
])('is %s when the player declines only %s', async (expected, declinedPermission) => {
  const { recorder, device } = new TestWatch();
  device.declinedPermissions = [declinedPermission];

  expect(await recorder.requestPermission()).toBe(expected);
});

it('reads the permission without a prompt', async () => {
  const { recorder } = new TestWatch();

  expect(await recorder.getPermission()).toBe('denied');
});

it.each(['getPermission', 'requestPermission'] as const)(
  'returns unavailable from %s, with no prompt, on a device without Health Services',
  async (methodName) => {
    const { recorder, device } = new TestWatch();
    device.hasHealthServices = false;

    expect(await recorder[methodName]()).toBe('unavailable');
    expect(device.grantedPermissions).toEqual([]);
  },
);
