import * as z from 'zod/mini';

// Hermes has no JIT, so the parsers that zod would compile with `new Function` only cost time.
z.config({ jitless: true });

export { z };
