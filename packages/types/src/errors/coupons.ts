export const couponsErrors = {} as const;
