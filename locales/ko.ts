import * as account from './ko/account';
import * as betweenVisits from './ko/betweenVisits';
import * as challenge from './ko/challenge';
import * as checkups from './ko/checkups';
import * as common from './ko/common';
import * as counseling from './ko/counseling';
import * as diary from './ko/diary';
import * as failure from './ko/failure';
import * as help from './ko/help';
import * as home from './ko/home';
import * as legal from './ko/legal';
import * as mail from './ko/mail';
import * as medications from './ko/medications';
import * as periodicals from './ko/periodicals';
import * as problem from './ko/problem';
import * as queues from './ko/queues';
import * as staff from './ko/staff';
import * as welcome from './ko/welcome';

/** Model-written, and not yet checked by a native reader. */
export const ko = {
  ...common,
  ...problem,
  ...failure,
  ...mail,
  ...welcome,
  ...legal,
  ...home,
  ...help,
  ...diary,
  ...checkups,
  ...counseling,
  ...medications,
  ...challenge,
  ...periodicals,
  ...account,
  ...betweenVisits,
  ...staff,
  ...queues
};
