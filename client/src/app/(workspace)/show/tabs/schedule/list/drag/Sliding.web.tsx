import { Box } from '@/components/Box';

/** A browser runs CSS transitions itself. */
export const Sliding = Box;
