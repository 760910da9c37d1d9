import { runPlaywright } from './playwright';
import { script } from './shell';

script(() => runPlaywright(process.argv.slice(2)));
