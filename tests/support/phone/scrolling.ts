import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

function getScrollView() {
  return screen
    .UNSAFE_getAllByType(ScrollView)
    .findLast((view) => !isHiddenFromAccessibility(view));
}

export function pullToRefreshList() {
  getScrollView().props.refreshControl.props.onRefresh();
}

/** `setupNative.ts` gives every list row a height of 56. */
export function scrollToRow(rowIndex: number) {
  fireEvent.scroll(getScrollView(), {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * 56 },
      contentSize: { width: 390, height: 100_000 },
      layoutMeasurement: { width: 390, height: 900 },
    },
  });
}
