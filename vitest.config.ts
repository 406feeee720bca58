import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,production,dev,test}/**/*.test.ts'],
    globalSetup: 'test/support/prepare-run.ts',
    // Loading the server afresh would take longer than most files' tests.
    isolate: false,
    // Each file has a server of its own, and PostgreSQL allows 100 connections unless told otherwise.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
