import { createCore } from '../../core/index.js';
import { publicKeysOf } from '../../services/vault/records.js';
import { addFile } from './memory_device.js';
import { identityOf } from './world.js';

const core = createCore();

/** Someone on another device, who has a `card` and can `write` to an app or to another such person. */
export function correspondent(name) {
    const keys = core.generateKeys();
    return {
        keys,
        card: core.encodeCard({ name, ...keys }),
        write(to, text) {
            const recipients = [to.keys ?? publicKeysOf(identityOf(to))];
            return core.encryptText({ text, sender: keys, recipients });
        },
    };
}

/** Makes a block again until it has what a carrier would alter. */
export async function withDoubleDash(make) {
    const block = await make();
    return block.includes('--') ? block : withDoubleDash(make);
}

const wrapped = (text, ending) => text.replace(/.{72}/g, `$&${ending}`);
const greeted = (text) => `Привіт, 你好\n\u3000一\n${wrapped(text, '\r\n')}\r\n\r\n`;

/** What carriers do to a text that can be undone. Each gives a string or a file's bytes. */
export const CARRIERS = {
    'em dashes': (text) => text.replaceAll('--', '\u2014'),
    'en dashes': (text) => text.replaceAll('--', '\u2013'),
    'quoted-printable': (text) => wrapped(text, '=\r\n'),
    'quote bars': (text) => `| ${wrapped(text, '\n| ')}`,
    'a stray NUL': (text) => `Hello\0\n${text}\0`,
    'a byte order mark': (text) => `\ufeff${greeted(text)}`,
    'UTF-16LE': (text) => Buffer.from(`\ufeff${greeted(text)}`, 'utf16le'),
    'UTF-16BE': (text) => Buffer.from(`\ufeff${greeted(text)}`, 'utf16le').swap16(),
    'UTF-16 with no mark': (text) => Buffer.from(text, 'utf16le'),
};

export const LOSSES = {
    'a cut': (text) => text.slice(0, 1200),
    'a cut near the end': (text) => text.slice(0, -40),
    'eaten underscores': (text) => text.replace(/_([^_]*)_/g, '$1'),
};

/** The next pick is this file, as a copy that the app must delete. */
export function offerFile(app, content, name = 'saved.txt') {
    app.device.nextPick = [addFile(app.disk, name, content, { owned: true })];
}

/** The messages that `app` finds in `text`, without their blocks. */
export const messagesIn = async (app, text) =>
    (await app.messages.open(text)).messages.map(({ block, ...message }) => message);
