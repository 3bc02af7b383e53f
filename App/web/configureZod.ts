import * as z from 'zod';

// Creating a schema would otherwise try `new Function`, which the Content-Security-Policy reports.
z.config({ jitless: true });
