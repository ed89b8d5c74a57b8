import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createBaseConfig } from '../config/baseConfig';

const devConfig: ExpoConfig = {
  ...createBaseConfig('..'),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/icon.png' },
};

export default devConfig;
