import concurrently from 'concurrently';
import { readPorts } from '../dev/ports.mts';
import { requireServerPackages } from './requireServerPackages.mts';

requireServerPackages();
const ports = readPorts();
const host = process.env.HOST ?? '127.0.0.1';

console.log(`
  Preview      http://localhost:${ports.preview}
  API          http://localhost:${ports.api}
  Mail inbox   http://localhost:${ports.mailWeb}
  Metro        http://localhost:${ports.metro}

  Ctrl-C stops all.
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'npm run dev --silent --prefix server',
      env: {
        PORT: ports.api,
        MAIL_SMTP_PORT: ports.mailSmtp,
        MAIL_WEB_PORT: ports.mailWeb,
        PREVIEW_PORT: ports.preview,
      },
    },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mts' },
    {
      name: 'metro',
      command: `react-native start --no-interactive --host ${host} --port ${ports.metro}`,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto', padPrefix: true },
);

// Each command has already printed its own error.
await result.catch(() => (process.exitCode = 1));
