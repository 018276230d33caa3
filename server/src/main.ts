import { loadEnvironment, parseConfig } from './config/config.js';
import { createApp } from './create-app.js';

const config = parseConfig(loadEnvironment());
const app = await createApp(config);
app.enableShutdownHooks();
await app.listen(config.PORT, config.HOST);
