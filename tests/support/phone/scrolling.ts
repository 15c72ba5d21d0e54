import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

function getScrollView() {
  return screen
    .UNSAFE_getAllByType(ScrollView)
    .findLast((view) => !isHiddenFromAccessibility(view));
}

export function pullToRefreshList() {
  getScrollView().props.refreshControl.props.onRefresh();
}
