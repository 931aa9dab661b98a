import useLeaveGuard from './use_leave_guard';

/**
 * Has Back call `act` and leave the stack as it is, for a screen that a service's state puts up and
 * takes down. If `questionFor()` gives a question, that is asked first: see use_leave_guard.js.
 */
export default function useBack(act, questionFor = () => null) {
    function onLeave() {
        act();
        return false;
    }
    return useLeaveGuard({ questionFor, onLeave });
}
