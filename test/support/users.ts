import { makePerson } from '@/dev/sample/making';

export const createResident = (name = 'Joon', fields = {}) =>
  makePerson(name, `${name.toLowerCase()}@example.com`, fields);
export const createCounselor = (name = 'Jiwoo', fields = {}) => createResident(name, { role: 'counselor', ...fields });
export const createManager = (name = 'Seoyeon') => createCounselor(name, { manager: true });

/** Creates the case member Mina, assigned to the counselor Jiwoo. */
export const createCase = async (memberFields = {}) => {
  const counselor = await createCounselor();
  const member = await createResident('Mina', { counselor, ...memberFields });
  return { counselor, member };
};
