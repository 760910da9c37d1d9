import { ports } from '../project';
import { PASSWORD } from './making';
import { makeSampleCenter } from './sampleCenter';

void makeSampleCenter().then((logins) => {
  const lines = Object.entries(logins).map(
    ([role, { email, displayName }]) => `  ${role.padEnd(10)} ${email.padEnd(24)} ${displayName}`
  );
  console.log(
    [
      '',
      `Ondol: http://localhost:${ports.app}`,
      '',
      `Test logins, all with the password ${PASSWORD}`,
      ...lines,
      ''
    ].join('\n')
  );
});
