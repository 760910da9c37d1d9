import * as account from './en/account';
import * as betweenVisits from './en/betweenVisits';
import * as challenge from './en/challenge';
import * as checkups from './en/checkups';
import * as common from './en/common';
import * as counseling from './en/counseling';
import * as diary from './en/diary';
import * as failure from './en/failure';
import * as help from './en/help';
import * as home from './en/home';
import * as legal from './en/legal';
import * as mail from './en/mail';
import * as medications from './en/medications';
import * as periodicals from './en/periodicals';
import * as problem from './en/problem';
import * as queues from './en/queues';
import * as staff from './en/staff';
import * as welcome from './en/welcome';

export const en = {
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
