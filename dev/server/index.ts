import { startDevServer } from './dev-server';

startDevServer(process.env).then(
  ({ url, fakeUrl, standIns }) => {
    console.log(`API at ${url}, fake server at ${fakeUrl}`);
    if (standIns.length > 0) console.log(`Using stand-ins for ${standIns.join(', ')}`);
  },
  (error: NodeJS.ErrnoException) => {
    console.error(
      error.code === 'EADDRINUSE' ? `${error.message}. Set API_PORT to a free port.` : error,
    );
    process.exit(1);
  },
);
