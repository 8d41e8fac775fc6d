import { isIPv6 } from "node:net";

const IPV6_GROUP_COUNT = 8;
const PREFIX_GROUP_COUNT = 4;

/** Replaces "::" with the groups of zeros that it stands for. */
function expandIpv6Groups(address: string): string[] {
  const [head = [], tail = []] = address.split("::").map((part) => part.split(":").filter(Boolean));
  const zeroCount = IPV6_GROUP_COUNT - head.length - tail.length;
  return [...head, ...Array<string>(zeroCount).fill("0"), ...tail];
}

/** Returns what a rate limit counts: an IPv4 address, or the /64 that one IPv6 client controls. */
export function getAddressKey(address: string): string {
  // A dual-stack socket reports an IPv4 client as ::ffff:192.0.2.1.
  if (!isIPv6(address) || address.includes(".")) return address;
  return `${expandIpv6Groups(address).slice(0, PREFIX_GROUP_COUNT).join(":")}::/64`;
}
