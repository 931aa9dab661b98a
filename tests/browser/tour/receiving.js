import { filled, vector } from '../samples.js';
import { PASSWORD } from '../user.js';
import { LONG_FILE } from './sending.js';

export async function decrypting({ user, w, common, back, look, containers }) {
    await user.tab(w.tabs.decrypt);
    await look('decrypt');
    await user.pick(w.decrypt.files, [containers.one]);
    await user.reaches(w.result.decrypted);
    await look('decrypted');
    await user.tap(filled(w.decrypt.show, { name: LONG_FILE }));
    await look('viewer');
    await user.tap(filled(w.result.shareOne, { name: LONG_FILE }));
    await look('viewer_share');
    await user.tap(w.viewer.close);
    await user.tap(common.discard);

    await user.pick(w.decrypt.files, [containers.several, vector('small.dfx')]);
    await user.sees(w.decrypt.tickToShare);
    await look('decrypted_many');
    await user.tick('IMG_2.jpg');
    await user.tap(common.share);
    await look('decrypted_share');
    await user.tap(w.decrypt.encryptFor);
    await user.reaches(w.recipients.title);
    await back();
    await user.save(common.saveToFiles);
    await user.sees(w.decrypt.tickNeeded);
    await look('decrypted_saved');
    await user.tap(common.discard);
}

/** Leaves an incomplete set in the list. */
export async function collecting({ user, w, common, back, look, containers }) {
    await user.pick(w.decrypt.files, containers.parts.toSpliced(1, 1));
    await user.sees(w.parts.itemWaiting);
    await look('parts_missing');
    await user.tap(common.discard);
    await user.sees(w.leave.parts);
    await look('leave_parts');
    await user.tap(common.cancel);
    await user.tap(w.home.lock);
    await user.type(w.password.label, PASSWORD);
    await user.tap(w.lock.unlock);
    await user.sees(w.decrypt.removedByLock);
    await look('decrypted_locked');
    await back();
    await user.entries().scrollIntoViewIfNeeded();
    await look('received');
}
