import { render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import PagerView from "react-native-pager-view";

import { Pager } from "@/platform/native/pager";

function renderPager(onIndexChange = jest.fn()) {
  render(
    <Pager initialIndex={1} isScrollEnabled={false} onIndexChange={onIndexChange}>
      {[<View key="first" testID="page" />, <View key="second" testID="page" />]}
    </Pager>,
  );
  return screen.UNSAFE_getByType(PagerView).props;
}

test("passes its pages, initial page and scroll lock", () => {
  expect(renderPager()).toMatchObject({ initialPage: 1, scrollEnabled: false });
  expect(screen.getAllByTestId("page")).toHaveLength(2);
});

test("reports the index of the selected page", () => {
  const onIndexChange = jest.fn();
  renderPager(onIndexChange).onPageSelected({ nativeEvent: { position: 0 } });

  expect(onIndexChange).toHaveBeenCalledWith(0);
});
