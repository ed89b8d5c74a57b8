import { format } from 'node:util';

// A test that expects an error replaces this function with `jest.spyOn`.
const loggedErrors: string[] = [];
console.error = (...args: unknown[]) => void loggedErrors.push(format(...args));

afterEach(() => {
  const errors = loggedErrors.splice(0);
  if (errors.length > 0) throw new Error(`Unexpected console.error:\n${errors.join('\n\n')}`);
});
