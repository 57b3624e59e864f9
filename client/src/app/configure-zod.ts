import { z } from 'zod';

// The page's content security policy forbids the eval that zod would try as each schema is built.
z.config({ jitless: true });
