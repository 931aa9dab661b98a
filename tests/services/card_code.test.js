import assert from 'node:assert/strict';
import { test } from 'node:test';
import qrcode from 'qrcode/lib/core/qrcode.js';
import { cardCode } from '../../services/people/card_code.js';
import { strangerCard } from './world.js';

test("a card's code is made with no search for modes or masks", (t) => {
    const create = t.mock.method(qrcode, 'create');
    const card = strangerCard('Bo');
    cardCode(card);
    const [{ arguments: given, result }] = create.mock.calls;
    assert.deepEqual(given[0], [{ data: card, mode: 'byte' }]);
    assert.equal(result.maskPattern, given[1].maskPattern);
});
