import type { CoreServices } from './core-services';
import type { ScheduleServices } from './schedule-services';
import type { ToolServices } from './tool-services';

export type WidgetServices = ReturnType<typeof createWidgetServices>;

export function createWidgetServices(services: CoreServices & ScheduleServices & ToolServices) {
  return { widgetPlatform: services.platform };
}
