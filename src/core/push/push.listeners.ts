import type {PushGateway} from '../../services/push/push';
import type {Core} from '../core';

const TOKEN_KEY = 'push/token';

/** A random identifier of this installation, until a push vendor issues the token. */
async function getInstallationToken({services, storage}: Core) {
  const storedToken = (await storage.getMany([TOKEN_KEY]))[TOKEN_KEY];
  if (storedToken) {
    return storedToken;
  }
  const token = services.createUuid();
  await storage.setMany({[TOKEN_KEY]: token});
  return token;
}

function startRegistration(core: Core, push: PushGateway) {
  let isRegistered = false;

  async function registerIfOnline() {
    if (isRegistered || !core.getState().app.isOnline) {
      return;
    }
    isRegistered = true;
    try {
      await push.register(await getInstallationToken(core));
    } catch (error) {
      isRegistered = false;
      core.services.crashReporter.recordError(error, 'push-registration');
    }
  }

  core.watchState(state => state.app.isOnline, registerIfOnline);
  void registerIfOnline();
}

export function startPushListeners(core: Core) {
  const {push, notifications, crashReporter} = core.services;
  if (!push) {
    return;
  }
  startRegistration(core, push);
  push.onMessage(({title, body}) => {
    notifications
      .showNotice({title, body})
      .catch(error => crashReporter.recordError(error, 'push-notice'));
  });
}
