import { isIos } from '../helpers';
import * as user from './driver';

/** Leaves Result after a share. Android does not say whether it went through, so the user does. */
export const finishShare = () => user.tap(isIos ? 'Done' : 'Yes, done');
