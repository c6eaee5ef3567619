import type { I18nManager } from 'react-native';

import type { LayoutDirection } from '../../layout-direction';

type DirectionSettings = Pick<
  typeof I18nManager,
  'allowRTL' | 'forceRTL' | 'swapLeftAndRightInRTL'
>;

export class AndroidLayoutDirection implements LayoutDirection {
  constructor(private readonly i18nManager: DirectionSettings) {
    // Swapping would mirror the numbers of the time picker's dial, but not its hand or touches.
    i18nManager.swapLeftAndRightInRTL(false);
  }

  // allowRTL(false) is what keeps English left-to-right on a phone that is set to Arabic.
  setRightToLeft(isRightToLeft: boolean): void {
    this.i18nManager.allowRTL(isRightToLeft);
    this.i18nManager.forceRTL(isRightToLeft);
  }
}
