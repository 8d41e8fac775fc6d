import { expect, it } from "vitest";

import { getAddressKey } from "./address-key";

it.each([
  ["192.0.2.1", "192.0.2.1"],
  ["::ffff:192.0.2.1", "::ffff:192.0.2.1"],
  ["2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"],
  ["2001:db8:1:2::", "2001:db8:1:2::/64"],
  ["2001:db8::1", "2001:db8:0:0::/64"],
  ["2001::2:3:4:5:6", "2001:0:0:2::/64"],
  ["::1", "0:0:0:0::/64"],
])("counts a request from %s under %s", (address, expectedKey) => {
  expect(getAddressKey(address)).toBe(expectedKey);
});
