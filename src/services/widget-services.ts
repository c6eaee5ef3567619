import { WidgetController } from '../features/widgets/widget-controller';
import type { CoreServices } from './core-services';
import type { ScheduleServices } from './schedule-services';
import type { ToolServices } from './tool-services';

export function createWidgetServices(services: CoreServices & ScheduleServices & ToolServices) {
  const widgetController = new WidgetController(services);
  services.reconciler.addStep('widgets', () => widgetController.reconcileWidgets());
  return { widgetController };
}
