// Metro gives this to the app and to core in place of zod, which is then set up at its first use.
import { z } from 'zod';

// The page's content security policy forbids the eval that zod would try as each schema is built.
z.config({ jitless: true });

export { z };
