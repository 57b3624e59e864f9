export const hasMouse = (): boolean => matchMedia('(pointer: fine)').matches;
