/** React Native's Modal, counted while it is on screen. */
import { state } from './state';

export function modalModule({ createElement, useLayoutEffect }, Modal) {
    function CountedModal(props) {
        useLayoutEffect(() => {
            if (props.visible === false) return undefined;
            const { modals } = state;
            modals.add(props);
            return () => void modals.delete(props);
        });
        return createElement(Modal, props);
    }
    return { __esModule: true, default: CountedModal };
}
