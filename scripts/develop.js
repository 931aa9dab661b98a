// Starts or builds the development variant, which is allowed the network that Metro needs.
import { expo, installPackages } from './commands.js';

installPackages();
expo(process.argv.slice(2), { APP_VARIANT: 'development' });
