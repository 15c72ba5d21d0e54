import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { useScrollIntoView } from '../../hooks/ui/useScrollIntoView';
import { ScrollArea } from './ScrollArea';

const FIELD_TOP = 500;
const { scrollTo } = ScrollView.prototype;

function TestField({ isFocused = true, error }) {
  return <View ref={useScrollIntoView(isFocused, error)} />;
}

function setFieldHeight(height: number) {
  View.prototype.measureLayout.mockImplementation((_, onSuccess) =>
    onSuccess(0, FIELD_TOP, 390, height),
  );
}

function setViewportHeight(height: number) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
  scrollTo.mockClear();
  setFieldHeight(100);
  render(<TestField />, { wrapper: ScrollArea });
});

it.each([
  [600, []],
  [250, [[{ y: 350 }]]],
  [80, [[{ y: 500 }]]],
])('with a viewport height of %i, calls scrollTo with %j', (viewportHeight, expectedCalls) => {
  setViewportHeight(viewportHeight);
  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});

it('scrolls to an error that appears below the focused field', () => {
  setViewportHeight(600);
  setFieldHeight(140);
  screen.rerender(<TestField error="Fill this in" />);
  expect(scrollTo).toHaveBeenCalledWith({ y: 40 });
});

it('does not scroll back when the field is already visible', () => {
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: 400 } } });
  setViewportHeight(250);
  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll to a field without the focus', () => {
  screen.rerender(<TestField isFocused={false} />);
  setViewportHeight(250);
  expect(scrollTo).not.toHaveBeenCalled();
});
