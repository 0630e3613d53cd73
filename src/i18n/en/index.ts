import {account} from './account';
import {calibration} from './calibration';
import {common} from './common';
import {cues} from './cues';
import {dataExport} from './dataExport';
import {device} from './device';
import {feedback} from './feedback';
import {history} from './history';
import {home} from './home';
import {liveRun} from './liveRun';
import {metrics} from './metrics';
import {profile} from './profile';
import {recording} from './recording';
import {runDetail} from './runDetail';
import {runSettings} from './runSettings';
import {share} from './share';
import {sync} from './sync';
import {trends} from './trends';
import {welcome} from './welcome';
import {workouts} from './workouts';

export const en = {
  account,
  calibration,
  common,
  cues,
  dataExport,
  device,
  feedback,
  history,
  home,
  liveRun,
  metrics,
  profile,
  recording,
  runDetail,
  runSettings,
  share,
  sync,
  trends,
  welcome,
  workouts,
};
