export const trucks = {} as const;
