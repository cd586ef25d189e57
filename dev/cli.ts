import { runCommand, UsageError } from './cli/command';
import { exportVerb } from './cli/exportVerb';
import { importVerb } from './cli/importVerb';
import { listVerb } from './cli/listVerb';
import { serveVerb } from './cli/serveVerb';

const VERBS = [serveVerb, importVerb, listVerb, exportVerb];

const USAGE = `Usage: npm run -s cli -- VERB --data DIR [--pack DIR]

${VERBS.map(({ name, usage, does }) => `  ${`${name} ${usage}`.trim()}\n      ${does}`).join('\n')}

--at is the position of photos that carry none. Standard output is JSON lines.`;

runCommand(USAGE, async ([name, ...args]) => {
  const verb = VERBS.find((candidate) => candidate.name === name);
  if (!verb) throw new UsageError(name ? `"${name}" is not a verb.` : 'Name a verb.');
  return verb.run(args);
});
