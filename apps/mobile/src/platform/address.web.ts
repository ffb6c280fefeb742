export const defaultServerUrl = location.origin;
export const canChooseServer = false;

export const openingLink = () => location.href;
export const forgetOpeningLink = () => history.replaceState(null, '', '/');

export const reloadApp = () => location.reload();
