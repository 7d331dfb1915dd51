#!/usr/bin/env node
// The installed package's command. The site beside it is already built.
import { openNotebook } from './lib/openNotebook.mjs';

await openNotebook();
