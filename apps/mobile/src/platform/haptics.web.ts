export const tick = () => undefined;
