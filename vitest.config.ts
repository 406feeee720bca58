import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const LONGEST = /\/test\/(soak\/|access\/operations|robustness\/odd-input|production\/entry)/;

/** A first run goes by the size of the files, and would leave these short ones to run alone at the end. */
class LongestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const rank = ({ moduleId }: TestSpecification): number => (LONGEST.test(moduleId) ? 0 : 1);
    return (await super.sort(files)).toSorted((a, b) => rank(a) - rank(b));
  }
}

export default defineConfig({
  test: {
    include: ['{core,server,production,dev,test}/**/*.test.ts'],
    globalSetup: 'test/support/prepare-run.ts',
    // Loading the server afresh would take longer than most files' tests.
    isolate: false,
    // Each file has a server of its own, and PostgreSQL allows 100 connections unless told otherwise.
    maxWorkers: 3,
    sequence: { sequencer: LongestFirst },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
