import { useApp } from '../../components/hooks/app_context';
import useLeaveGuard from '../../components/hooks/use_leave_guard';
import LeaveDialog from '../../components/layout/leave_dialog';

/** Asks before Back drops ticks. */
export default function LeaveGuard() {
    const { library } = useApp();
    const { question, stay, leave } = useLeaveGuard({
        questionFor: () => library.ticks.getState().isChanged,
        onLeave: library.discard,
        onSetAside: library.setAside,
    });

    return <LeaveDialog loss={question && 'ticks'} onStay={stay} onLeave={leave} />;
}
