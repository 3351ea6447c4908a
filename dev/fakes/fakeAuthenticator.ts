import type {
  AuthenticationPrompt,
  Authenticator,
  EnrollmentResult,
} from '../../src/platform/authenticator';
import type { FakeAppLifecycle } from './fakeAppLifecycle';

export interface FakeAuthenticator extends Authenticator {
  /** The outcome of every prompt until it is changed. */
  result: EnrollmentResult;
  hasSecret: boolean;
  prompts: AuthenticationPrompt[];
}

export function createFakeAuthenticator(
  appLifecycle: FakeAppLifecycle,
): FakeAuthenticator {
  function showPrompt(prompt: AuthenticationPrompt) {
    authenticator.prompts.push(prompt);
    return appLifecycle.runInSystemUi(() => authenticator.result);
  }

  const authenticator: FakeAuthenticator = {
    result: 'authenticated',
    hasSecret: false,
    prompts: [],
    async enroll(prompt) {
      const result = await showPrompt(prompt);
      authenticator.hasSecret = result === 'authenticated';
      return result;
    },
    async authenticate(prompt) {
      const result = await showPrompt(prompt);
      return result === 'biometricsRequired' ? 'unavailable' : result;
    },
    async removeSecret() {
      authenticator.hasSecret = false;
    },
  };
  return authenticator;
}
