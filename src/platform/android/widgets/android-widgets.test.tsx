import { NativeModules } from 'react-native';

import { FakeNativeRuntime } from '../../../../test/android/fake-native-runtime';
import { AndroidWidgets } from './android-widgets';

const CONTENT = {
  bandName: 'Mi Band 5',
  statusText: 'Connected',
  isConnected: true,
  batteryPercent: 82,
  shortcuts: [
    { id: 'findBand', label: 'Find band', isActive: false },
    { id: 'timer', label: 'Timer', isActive: true },
    { id: 'nap', label: 'Nap', isActive: false },
  ],
};

// The library's JavaScript half is the real one, so it converts the layouts as on a phone.
const nativeModule = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
NativeModules.AndroidWidget = nativeModule;
const library = jest.requireActual('react-native-android-widget');

async function createContext({ content = CONTENT, height = 100 } = {}) {
  nativeModule.getWidgetInfo.mockImplementation(async (widgetName) => [
    { widgetName, widgetId: 1, width: 200, height },
  ]);
  const registerWidgetTaskHandler = jest.fn();
  const widgets = new AndroidWidgets(
    { ...library, registerWidgetTaskHandler },
    new FakeNativeRuntime(),
  );
  await widgets.updateWidgets(content);
  return { widgets, handleTask: registerWidgetTaskHandler.mock.lastCall[0] };
}

function getDrawnTrees(widgetName) {
  return nativeModule.drawWidgetById.mock.calls.findLast(([, name]) => name === widgetName)[0];
}

function collectProps(tree, propName) {
  const childValues = tree.children.flatMap((child) => collectProps(child, propName));
  return propName in tree.props ? [tree.props[propName], ...childValues] : childValues;
}

test.each([
  { batteryPercent: 82, height: 100, expected: ['Mi Band 5', '82%', 'Connected'] },
  { batteryPercent: 0, height: 56, expected: ['0%', 'Connected'] },
  { batteryPercent: null, height: 56, expected: ['Mi Band 5', 'Connected'] },
])(
  'the status widget shows $expected at $height dp',
  async ({ batteryPercent, height, expected }) => {
    await createContext({ content: { ...CONTENT, batteryPercent }, height });

    expect(collectProps(getDrawnTrees('BandStatus').light, 'text')).toEqual(expected);
  },
);

test.each(['BandStatus', 'Shortcuts'])('%s is drawn in light and dark', async (widgetName) => {
  await createContext();

  expect(getDrawnTrees(widgetName)).toMatchObject({
    light: { props: { backgroundColor: '#FFFFFF' } },
    dark: { props: { backgroundColor: '#151D1A' } },
  });
});

test('each shortcut tile has its id as its click action', async () => {
  await createContext();

  expect(collectProps(getDrawnTrees('Shortcuts').light, 'clickAction')).toEqual([
    'findBand',
    'timer',
    'nap',
  ]);
});

test('a click on a tile emits its shortcut', async () => {
  const { widgets, handleTask } = await createContext();
  const listener = jest.fn();
  widgets.shortcutPresses.subscribe(listener);

  await handleTask({ widgetAction: 'WIDGET_CLICK', clickAction: 'nap' });

  expect(listener.mock.calls).toEqual([['nap']]);
});

test('a newly added widget is drawn with the latest content', async () => {
  const { handleTask } = await createContext();
  const renderWidget = jest.fn();
  const widgetInfo = { widgetName: 'BandStatus', width: 200, height: 100 };

  await handleTask({ widgetAction: 'WIDGET_ADDED', widgetInfo, renderWidget });

  expect(renderWidget.mock.lastCall[0].light.props.content).toEqual(CONTENT);
});
