import {browserLocalPersistence} from 'firebase/auth';
import {createCore} from '../../src/core/createCore';
import {profileEdited, type Profile} from '../../src/core/profile/profile.slice';
import {settingsChanged, type Settings} from '../../src/core/settings/settings.slice';
import type {PodSide} from '../../src/domain/pods/pod';
import {createFirebaseServices} from '../../src/services/firebase/firebaseServices';
import type {Services} from '../../src/services/services';
import {createEmulatorClient} from '../emulators/emulatorProject';
import {getPorts} from '../ports';
import {createSampleData} from '../sampleData/sampleData';
import {SIMULATED_PODS, type SimulatedPodKey} from '../simulator/simulator';
import {createFakePushGateway} from '../standIns/fakePushGateway';
import {createEnvironment} from './environment';
import {createPreviewMediaServices} from './previewMediaServices';

/** Builds the real core on the preview's stand-ins, with the controls of the panel and of tests. */
export function createPreview() {
  const {deviceServices, simulator, ...controls} = createEnvironment();
  const {clock} = deviceServices;
  const ports = getPorts(INSTEP_PORT_OFFSET);
  const services = {
    ...deviceServices,
    ...createFirebaseServices(createEmulatorClient({ports, persistence: browserLocalPersistence})),
    createUuid: (): string => crypto.randomUUID(),
    media: createPreviewMediaServices(clock),
    push: createFakePushGateway(),
  } satisfies Services;
  const core = createCore(services);

  core.watchState(
    state => state.recording.finishedRun,
    finishedRun => finishedRun && simulator.resetFatigue(),
  );

  return {
    ...controls,
    core,
    services,
    simulator,
    ports,
    sampleData: createSampleData(core),
    /** Resolves after the storage writes that the elapsed time caused. */
    async fastForward(durationS: number) {
      await clock.advanceTime(durationS * 1000);
      await core.storage.getMany([]).catch(() => undefined);
    },
    async pairPod(key: SimulatedPodKey, side: PodSide = SIMULATED_PODS[key].side) {
      const {id, name} = SIMULATED_PODS[key];
      const result = await core.podLink.pairPod({id, name, side});
      if (!core.getState().pods.paired.some(pod => pod.id === id)) {
        throw new Error(`Pairing ${id} as ${side} ended with result ${result}`);
      }
    },
    changeSettings(changes: Partial<Settings>) {
      core.dispatch(settingsChanged(changes));
    },
    editProfile(changes: Partial<Profile>) {
      core.dispatch(profileEdited({changes, wallTimeMs: clock.getWallTimeMs()}));
    },
  };
}

export type Preview = ReturnType<typeof createPreview>;

declare global {
  interface Window {
    /** Set by the preview's app page once its script has started. */
    instep: Preview;
  }
}
