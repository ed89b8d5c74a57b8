import { StoreDriver, advanceTime, configureStoreTests } from '../../test/storeDriver';

configureStoreTests();

it('keeps the workout toggle on when it is switched during a permission check', async () => {
  const app = await StoreDriver.launch({ recorderBehavior: { delaysMs: { getPermission: 100 } } });
  const { healthAccessStore, settingsStore } = app.stores;

  void healthAccessStore.getState().checkPermission();
  void app.enableWorkouts();
  await advanceTime(1_000);

  expect(settingsStore.getState().settings.recordWorkout).toBe(true);
  expect(healthAccessStore.getState().wasRecordingRefused).toBe(false);
});

it('does not store a permission that was never requested as denied', async () => {
  const { stores } = await StoreDriver.launch();

  await stores.healthAccessStore.getState().checkPermission();

  expect(stores.settingsStore.getState().settings.healthPermission).toBe('unknown');
});
