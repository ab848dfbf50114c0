import 'reflect-metadata';

// The photo worker is forked with these options, and runs from its TypeScript source in tests.
process.execArgv = ['--require', '@swc-node/register'];
