import { format } from 'node:util';

const messages: string[] = [];

for (const method of ['warn', 'error']) {
  console[method] = (...values) => messages.push(format(...values));
}

afterEach(() => {
  const output = messages.splice(0).join('\n');
  if (output !== '') throw new Error(`unexpected console output:\n${output}`);
});
