import { registerRootComponent } from 'expo';
import { AsyncStorage } from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { createApp } from '../src/createApp';
import { deviceServices } from '../src/services/deviceServices';
import { healthServices } from './modules/health-services';
import { createWatchRecorder } from './workout/watchRecorder';

const workoutRecorder = createWatchRecorder({
  healthServices,
  storage: AsyncStorage,
  clock: deviceServices.clock,
  apiLevel: Number(Platform.Version),
});

registerRootComponent(createApp({ ...deviceServices, formFactor: 'watch', workoutRecorder }));
