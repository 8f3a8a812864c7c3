import { addEventListener } from "@react-native-community/netinfo";

import { createNetwork } from "@/platform/native/network";

jest.mock("@react-native-community/netinfo", () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const network = createNetwork("https://api.example.test");

test.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: true, isInternetReachable: null, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  "reports online $expected for connected $isConnected and reachable $isInternetReachable",
  ({ expected, ...state }) => {
    const listener = jest.fn();
    network.subscribe(listener);
    jest.mocked(addEventListener).mock.lastCall![0](state as never);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

test("unsubscribes from NetInfo", () => {
  const unsubscribe = jest.fn();
  jest.mocked(addEventListener).mockReturnValue(unsubscribe);
  network.subscribe(jest.fn())();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
