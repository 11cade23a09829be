import { dismissToast } from '@/lib/toast';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

// The compiled Swipeable has no worklets, which makes the gesture handler warn.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// FlashList renders no rows until it has measured a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// The router's testing library installs an incomplete mock of Reanimated; the real one is used.
jest.requireActual('expo-router/testing-library');
jest.dontMock('react-native-reanimated');
jest.requireActual('react-native-reanimated').setUpTests();

// The first test of a run transforms every route.
jest.setTimeout(120_000);

beforeEach(dismissToast);
