// Installs, builds and serves the app for a browser.
import { buildWeb, installPackages } from './commands.js';

// A browser keeps the vault per address, so the port never changes by itself.
const port = Number(process.env.PORT ?? 8417);

installPackages();
buildWeb();

const { serve } = await import('./serve.js');
try {
    console.log(`\nOpen ${(await serve(port)).url}`);
} catch (error) {
    console.error(`Cannot serve on port ${port} (${error.code}). Free it, or set PORT.`);
    process.exitCode = 1;
}
