export interface BuildInfo {
  packageId: string;
  version: string;
  fullVersionUrl: string | null;
}
