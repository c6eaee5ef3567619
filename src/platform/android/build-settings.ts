import { z } from 'zod';

const appConfigSchema = z.object({
  version: z.string(),
  scheme: z.string(),
  android: z.object({ package: z.string() }),
  extra: z.object({ bugsnagApiKey: z.string().optional(), fullVersionUrl: z.string().optional() }),
});

/** `appConfig` is the result of app.config.ts, which expo-constants embeds in the build. */
export function readBuildSettings(appConfig: unknown) {
  const { version, scheme, android, extra } = appConfigSchema.parse(appConfig);
  return {
    scheme,
    bugsnagApiKey: extra.bugsnagApiKey ?? null,
    buildInfo: {
      packageId: android.package,
      version,
      fullVersionUrl: extra.fullVersionUrl ?? null,
    },
  };
}
