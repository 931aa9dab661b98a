import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { memorySource } from '../../core/streams.js';
import { identify, misfit } from '../../services/files/file_reading.js';

async function refusalOf(name, bytes) {
    return misfit(await identify({ ...memorySource(bytes), name }), 'encrypted').code;
}

test('a file of zeros, as an unfinished download leaves it, is refused as an empty one', async () => {
    for (const size of [0, 2, 5_000_000]) {
        assert.equal(await refusalOf('a.dfx', new Uint8Array(size)), 'empty_file');
    }
    assert.equal(await refusalOf('disk.iso', new Uint8Array(5000)), 'plain_file');
    assert.equal(await refusalOf('a.dfx', new Uint8Array(5000).fill(1, 1000)), 'plain_file');
});

test('a version that is too new may also be damage', () => {
    const { advice } = JSON.parse(readFileSync(new URL('../../locales/en.json', import.meta.url)));
    assert.match(advice.newer_version, /may be damaged/);
});
