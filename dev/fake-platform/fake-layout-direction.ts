import { makeAutoObservable } from 'mobx';

import type { LayoutDirection } from '../../src/platform/layout-direction';

export class FakeLayoutDirection implements LayoutDirection {
  isRightToLeft = false;

  constructor() {
    makeAutoObservable(this);
  }

  setRightToLeft(isRightToLeft: boolean): void {
    this.isRightToLeft = isRightToLeft;
  }
}
