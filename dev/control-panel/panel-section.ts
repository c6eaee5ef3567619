import type { ComponentType } from 'react';

import type { IconName } from '../../src/ui/icon';
import type { AppHarness } from '../app-harness';

export interface PanelProps {
  harness: AppHarness;
}

/** A tab of the control panel. Each `sections/*.section.tsx` file exports one as `section`. */
export interface PanelSection {
  title: string;
  icon: IconName;
  sortIndex: number;
  /** Rendered again several times a second, so it can read the fakes directly. */
  Component: ComponentType<PanelProps>;
}
