import { HOST, ports, project } from '@/dev/project';
import { PASSWORD } from '@/dev/sample/making';

const SIGN_IN_URL = `http://${HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${project.apiKey}`;
const FUNCTIONS_URL = `http://${HOST}:${ports.functions}/${project.projectId}/${project.region}`;

// Tokens are never refreshed, so a test can call with a role claim that the server has since revoked.
const idTokensByUid = new Map();

const postJson = async (url, body, headers = {}) => {
  const response = await fetch(url, {
    method: 'POST',
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json', ...headers }
  });
  return response.json();
};

/** Resolves to an ID token, or rejects with the Auth error code. */
export const requestIdToken = async ({ email }, password = PASSWORD) => {
  const { idToken, error } = await postJson(SIGN_IN_URL, { email, password, returnSecureToken: true });
  if (error) throw new Error(error.message);
  return idToken;
};

export const getCachedIdToken = async (user) => {
  if (!idTokensByUid.has(user.id)) idTokensByUid.set(user.id, await requestIdToken(user));
  return idTokensByUid.get(user.id);
};

/** Invokes a callable as `user` (null: unauthenticated). Rejects with the failure reason as the error message. */
export const callFunction = async (user, name, data = null) => {
  const headers = user ? { authorization: `Bearer ${await getCachedIdToken(user)}` } : {};
  const { result, error } = await postJson(`${FUNCTIONS_URL}/${name}`, { data }, headers);
  if (error) throw new Error(error.details?.reason ?? error.status);
  return result;
};
