import { stopLaunchedStores } from './launchedStores';

afterEach(stopLaunchedStores);
