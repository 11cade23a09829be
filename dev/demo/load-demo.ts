import type { Dependencies } from '@/lib/dependencies';

import { DemoWriter } from './demo-writer';
import { saveDepot } from './depot';
import { saveLongText } from './long-text';
import { saveSurvey } from './survey';
import { saveWorkplace } from './workplace';

const DEMO_LOADERS = {
  depot: saveDepot,
  survey: saveSurvey,
  workplace: saveWorkplace,
  longText: saveLongText,
};

export type DemoName = keyof typeof DEMO_LOADERS;

/** Ids are fixed, so loading a demo again replaces it. */
export function loadDemo(dependencies: Dependencies, name: DemoName): Promise<void> {
  return DEMO_LOADERS[name](new DemoWriter(dependencies));
}
