import { parseArgs } from 'node:util';

import { sortedBy } from '@/utils/lists';

import { builtInQuestionnaires } from './builtIn';
import { readQuestionnaireFile, readSettingsFile } from './files';

const USAGE = `Loads a center's settings and checkups into its Firebase project. It is safe to run again.

  npm run center:setup -- --project ID [--settings FILE] [--manager E-MAIL] [--questionnaire FILE]...
  npm run center:setup -- --check [--settings FILE] [--questionnaire FILE]...   prints what it read, loads nothing
  npm run -s center:setup -- --template TYPE                                    prints a built-in checkup to start from`;

/** A `JSON.stringify` replacer that makes the `--check` output independent of the input's key order. */
const sortKeys = (_key: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(sortedBy(Object.entries(value), ([key]) => key))
    : value;

const main = async () => {
  const { values } = parseArgs({
    options: {
      project: { type: 'string' },
      settings: { type: 'string' },
      manager: { type: 'string' },
      questionnaire: { type: 'string', multiple: true, default: [] },
      check: { type: 'boolean' },
      template: { type: 'string' },
      help: { type: 'boolean' }
    }
  });
  if (values.help) return console.log(USAGE);

  if (values.template) {
    const template = builtInQuestionnaires.find(({ type }) => type === values.template?.toLowerCase());
    if (!template) throw new Error(`The types are ${builtInQuestionnaires.map(({ type }) => type).join(', ')}.`);
    return console.log(JSON.stringify({ ...template, official: true }, null, 2));
  }

  const settings = values.settings === undefined ? undefined : readSettingsFile(values.settings);
  const editions = values.questionnaire.map(readQuestionnaireFile);
  if (values.check) return console.log(JSON.stringify({ settings, questionnaires: editions }, sortKeys, 2));
  if (!values.project) throw new Error(USAGE);

  // The Admin SDK reads its project as it loads.
  process.env.GOOGLE_CLOUD_PROJECT = values.project;
  const { loadCenter } = await import('./loadCenter');
  console.log((await loadCenter({ settings, editions, managerEmail: values.manager })).join('\n'));
};

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
