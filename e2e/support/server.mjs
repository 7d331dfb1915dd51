import { serveSite } from '../../scripts/lib/serve.mjs';

await serveSite(Number(process.argv[2]));
