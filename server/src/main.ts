import { Logger } from '@nestjs/common';
import { loadEnvironment, parseConfig } from './config/config.js';
import { createApp } from './create-app.js';

const config = parseConfig(loadEnvironment());
const app = await createApp(config);
app.enableShutdownHooks();
await app.listen(config.PORT, config.HOST);
new Logger('Server').log(`Listening at ${await app.getUrl()}`);
