let wakeLock = null;

export default {
    /** A page cannot block screenshots. */
    protect: async () => {},

    keepAwake(on) {
        wakeLock?.then((lock) => lock?.release());
        wakeLock = on ? navigator.wakeLock?.request('screen').catch(() => null) : null;
    },

    vibrate: () => navigator.vibrate?.(200),
};
