/* global INPUT */
import { report } from './globals.js';

import { createCore, fromBase64Url } from '../../core/index.js';
import { keySetFrom, vectorCases } from '../core/vector_cases.js';

report(async () => {
    const { vectors, files, text, quotedCard } = INPUT;
    const core = createCore();

    const outcomes = {};
    for (const { file, run } of vectorCases(vectors, (name) => fromBase64Url(files[name]))) {
        outcomes[file] = await run(core);
    }

    const [ana, bo] = [vectors.identities.ana, vectors.identities.bo].map(keySetFrom);
    const recipients = [core.generateKeys(), bo];
    const message = await core.encryptText({ text, sender: ana, recipients });
    return {
        outcomes,
        message,
        reopened: (await core.decryptText({ text: message, identities: [bo] })).text,
        card: core.encodeCard({ name: vectors.identities.bo.name, ...bo }),
        quotedCardName: core.decodeCard(quotedCard).name,
    };
});
