import { type NetworkInterfaceInfo } from "node:os";
import { expect, test } from "vitest";
import { localAddress } from "../../lib/localAddress";

const HARDWARE = "3c:22:fb:01:02:03";
const NONE = "00:00:00:00:00:00";

function adapter(cidr: string, mac = HARDWARE): NetworkInterfaceInfo[] {
  const [address = ""] = cidr.split("/");
  const internal = address === "127.0.0.1";
  return [{ address, cidr, mac, internal, family: "IPv4", netmask: "" }];
}

test.each([
  ["a VPN on macOS", { utun4: adapter("10.8.0.2/24", NONE) }],
  ["a tunnel under any name", { office: adapter("10.6.0.2/24", NONE) }],
  ["a VPN on Windows", { "Ethernet 3": adapter("10.5.0.2/32") }],
  ["a VPN with a hardware address", { tap0: adapter("192.168.200.6/24") }],
  ["Docker", { docker0: adapter("172.17.0.1/16") }],
  ["WSL", { "vEthernet (WSL)": adapter("192.168.80.1/20") }],
  ["an unplugged port", { en5: adapter("169.254.3.4/16") }],
])("the Wi-Fi's address is chosen over %s", (_rival, rival) => {
  for (const address of ["192.168.1.20", "10.0.0.7", "172.20.10.2"]) {
    const adapters = {
      lo: adapter("127.0.0.1/8"),
      ...rival,
      en0: adapter(`${address}/24`),
    };
    expect(localAddress(adapters)).toBe(address);
  }
});

test("a computer that has only a VPN has no address for a phone", () => {
  expect(localAddress({ tun0: adapter("10.8.0.2/24", NONE) })).toBeUndefined();
});
