export const MAX_SIDE_LENGTH = 5000;
