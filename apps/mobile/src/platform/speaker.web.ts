/** A browser plays through whichever output the system chose. */
export const hasEarpiece = false;

export const routeSound = () => Promise.resolve();
