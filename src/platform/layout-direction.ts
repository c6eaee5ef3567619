export interface LayoutDirection {
  /** Sets the direction of the native views, which Android applies when it creates the Activity. */
  setRightToLeft(isRightToLeft: boolean): void;
}
