import { serverUrls } from '../../../app.json';

export const SERVER_URL = serverUrls[__DEV__ ? 'debug' : 'release'];
