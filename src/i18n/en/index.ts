import { assessment } from './assessment';
import { backup } from './backup';
import { calibration } from './calibration';
import { capture } from './capture';
import { charts } from './charts';
import { common } from './common';
import { devices } from './devices';
import { edit } from './edit';
import { exporting } from './exporting';
import { interruptions } from './interruptions';
import { levels } from './levels';
import { live } from './live';
import { projects } from './projects';
import { report } from './report';
import { results } from './results';
import { settings } from './settings';
import { setup } from './setup';
import { subscription } from './subscription';
import { templates } from './templates';

export const en = {
  assessment,
  backup,
  calibration,
  capture,
  charts,
  common,
  devices,
  edit,
  exporting,
  interruptions,
  levels,
  live,
  projects,
  report,
  results,
  settings,
  setup,
  subscription,
  templates,
};
