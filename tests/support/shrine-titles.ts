import { screen, waitFor } from "@testing-library/react-native";
import { sortBy } from "es-toolkit";
import type { ReactTestInstance } from "react-test-renderer";

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getRowIndex(element: ReactTestInstance): number {
  return element.props.index ?? getRowIndex(element.parent!);
}

/** Waits until the rows on screen have `expectedTitles`, from the top. */
export async function waitForShrineTitles(expectedTitles: string[]) {
  await waitFor(() => {
    const titles = screen.queryAllByText(/^[A-Z][\w ]+ (Jinja|Taisha)$/);
    expect(sortBy(titles, [getRowIndex]).map((title) => title.props.children)).toEqual(
      expectedTitles,
    );
  });
}
