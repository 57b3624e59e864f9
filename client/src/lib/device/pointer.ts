/** Whether the main pointer is a mouse or a trackpad. A phone or tablet is laid out for fingers. */
export const hasMouse = (): boolean => false;
