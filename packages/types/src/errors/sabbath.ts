export const sabbathErrors = {} as const;
