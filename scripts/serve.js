import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import handler from 'serve-handler';
import { ROOT } from './commands.js';

/** Serves the built web app to this machine only. Port 0 takes any free one. */
export async function serve(port, folder = join(ROOT, 'dist')) {
    const server = createServer((request, response) =>
        handler(request, response, { public: folder, directoryListing: false }),
    );
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return { url: `http://localhost:${server.address().port}/`, close: () => server.close() };
}
