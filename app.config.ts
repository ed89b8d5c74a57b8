import 'tsx/cjs';
import { createBaseConfig } from './config/baseConfig';

export default createBaseConfig('.');
