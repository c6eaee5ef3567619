import type { OutgoingBroadcast } from '../../platform/broadcasts';
import type { ActionOfType } from './button-action';
import { EXTRA_LINE_PATTERN, parseEntries } from './name-value-lines';

export function buildCustomBroadcast(action: ActionOfType<'broadcast'>): OutgoingBroadcast {
  return {
    action: action.intentAction,
    packageId: action.packageId || null,
    dataUri: null,
    extras: Object.fromEntries(parseEntries(action.extras, EXTRA_LINE_PATTERN)),
  };
}

/** Tasker's receiver accepts only an intent whose data has the `id` scheme. */
export function buildTaskerBroadcast(taskName: string, requestId: string): OutgoingBroadcast {
  return {
    action: 'net.dinglisch.android.tasker.ACTION_TASK',
    packageId: 'net.dinglisch.android.taskerm',
    dataUri: `id:${requestId}`,
    extras: { version_number: '1.1', task_name: taskName },
  };
}
