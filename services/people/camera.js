/** Access to the camera, for scanning a card. */
export const createCamera = ({ scanner, autoLock }) => ({
    requestAccess: () => autoLock.excuse(scanner.requestAccess),
    isAllowed: scanner.isAllowed,
});
