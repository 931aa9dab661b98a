import { createForwarding } from './forwarding.js';
import { createIntake } from './intake.js';
import { createLaunchSweep } from './launch_sweep.js';
import { createUpgrade } from './upgrade.js';

export function createFlowServices(earlier) {
    const { core, files, vault, session, tempFiles, inbox, picking, run, restoring, messages } =
        earlier;
    const { selection, outbox, result, opened, decrypting } = earlier;
    const upgrade = createUpgrade({ core, files, vault, session, outbox });
    const owners = { inbox, selection, result, opened };
    return {
        upgrade,
        launchSweep: createLaunchSweep({ files, tempFiles, run, outbox, upgrade }),
        forwarding: createForwarding(owners),
        intake: createIntake({
            ...owners,
            vault,
            session,
            picking,
            run,
            restoring,
            messages,
            decrypting,
        }),
    };
}

export const FLOW_FACE = { launchSweep: ['store', 'dismiss'], forwarding: true, intake: true };
