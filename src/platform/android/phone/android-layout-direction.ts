import type { I18nManager } from 'react-native';

import type { LayoutDirection } from '../../layout-direction';

export class AndroidLayoutDirection implements LayoutDirection {
  constructor(private readonly i18nManager: Pick<typeof I18nManager, 'allowRTL' | 'forceRTL'>) {}

  // allowRTL(false) is what keeps English left-to-right on a phone that is set to Arabic.
  setRightToLeft(isRightToLeft: boolean): void {
    this.i18nManager.allowRTL(isRightToLeft);
    this.i18nManager.forceRTL(isRightToLeft);
  }
}
