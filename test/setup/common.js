import { format } from 'node:util';
import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270111, numRuns: 200 });

// A Wednesday at noon, local time.
const START_TIME = new Date(2027, 0, 13, 12);
let consoleMessages = [];

jest.useFakeTimers({ now: START_TIME });

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  consoleMessages = [];
  for (const methodName of ['warn', 'error']) {
    jest
      .spyOn(console, methodName)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  jest.clearAllTimers();
  if (consoleMessages.length > 0)
    throw new Error(`Unexpected console output: ${consoleMessages[0]}`);
});
