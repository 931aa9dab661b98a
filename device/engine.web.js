import { webCryptoEngine } from '../core/index.js';

export default { load: () => webCryptoEngine(crypto.subtle) };
