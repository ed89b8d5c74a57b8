import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { deviceServices } from './src/services/deviceServices';
import { createPhoneRecorder } from './src/services/workout/createPhoneRecorder';

registerRootComponent(
  createApp({ ...deviceServices, formFactor: 'phone', workoutRecorder: createPhoneRecorder() }),
);
