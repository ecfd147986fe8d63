export const INCHES_PER_FOOT = 12;
