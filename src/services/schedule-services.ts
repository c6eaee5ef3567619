import type { CoreServices } from './core-services';

export type ScheduleServices = ReturnType<typeof createScheduleServices>;

export function createScheduleServices(services: CoreServices) {
  return { schedulePlatform: services.platform };
}
