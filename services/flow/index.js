import { createForwarding } from './forwarding.js';
import { createIntake } from './intake.js';
import { createLaunchSweep } from './launch_sweep.js';
import { createUpgrade } from './upgrade.js';

export const FLOW_SERVICES = {
    upgrade: createUpgrade,
    launchSweep: createLaunchSweep,
    forwarding: createForwarding,
    intake: createIntake,
};

export const FLOW_FACE = { launchSweep: ['store', 'dismiss'], forwarding: true, intake: true };
