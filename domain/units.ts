export const BYTES_PER_MB = 1024 * 1024;
export const MB_PER_GB = 1024;
export const CENTS_PER_PESO = 100;

export const wholeGB = (mb: number) => Math.floor(mb / MB_PER_GB);
