import * as fc from 'fast-check';

fc.configureGlobal({ seed: 20250506, numRuns: 200 });
