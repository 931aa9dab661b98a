import { main } from './globals.js';

import { createCore, fromBase64Url, trustedEngine } from '../../core/index.js';
import engine from '../../device/engine.js';
import { keySetFrom, vectorCases } from '../core/vector_cases.js';

main(async ({ native, sets, identities, text, quotedCard }) => {
    const core = createCore(native ? await trustedEngine(engine.load) : undefined);

    const outcomes = {};
    for (const { folder, vectors, files } of sets) {
        outcomes[folder] = [];
        for (const { run } of vectorCases(vectors, (name) => fromBase64Url(files[name]))) {
            outcomes[folder].push(await run(core));
        }
    }

    const [ana, bo] = [identities.ana, identities.bo].map(keySetFrom);
    const recipients = [core.generateKeys(), bo];
    const message = await core.encryptText({ text, sender: ana, recipients });
    return {
        engineName: core.engineName,
        outcomes,
        message,
        reopened: (await core.decryptText({ text: message, identities: [bo] })).text,
        card: core.encodeCard({ name: identities.bo.name, ...bo }),
        quotedCardName: core.decodeCard(quotedCard).name,
    };
});
